import {DocumentViewerScreen} from '../screens/club/DocumentViewerScreen';
import {EventDetailScreen} from '../screens/club/EventDetailScreen';
import {NewsDetailScreen} from '../screens/news/NewsDetailScreen';
import {Stack} from './Stack';

export type ContentParamList = {
  NewsDetail: {postId: string};
  EventDetail: {eventId: string};
  DocumentViewer: {documentId: string};
};

export const contentRoutes = (
  <>
    <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
  </>
);
