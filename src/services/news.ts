import type {RemoteFile} from './files';
import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export type Post = Schemas['PostResponse'];
export type PostPage = Awaited<ReturnType<typeof listPosts>>;

/** A section's id, `club` for club-wide posts, or null for the whole feed. */
export type SectionFilter = string | null;

export function listPosts(
  clubId: string,
  section: SectionFilter,
  cursor: string | null,
) {
  return api.get('/clubs/{club_id}/news', {
    path: {club_id: clubId},
    query: {section, cursor},
  });
}

export function getPost(clubId: string, postId: string): Promise<Post> {
  return api.get('/clubs/{club_id}/news/{post_id}', {
    path: {club_id: clubId, post_id: postId},
  });
}

export function markPostRead(clubId: string, postId: string): Promise<void> {
  return api.post('/clubs/{club_id}/news/{post_id}/read', {
    path: {club_id: clubId, post_id: postId},
  });
}

export function markAllPostsRead(clubId: string): Promise<void> {
  return api.post('/clubs/{club_id}/news/read', {path: {club_id: clubId}});
}

/** An image's file name is unique and its content never changes. */
export function describePostImage(imageUrl: string): RemoteFile {
  const name = imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
  return {
    category: 'postImages',
    id: name,
    version: '1',
    name,
    mimeType: 'image/*',
    path: imageUrl,
  };
}
