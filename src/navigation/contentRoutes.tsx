export type ContentParamList = {
  NewsDetail: {postId: string};
  EventDetail: {eventId: string};
  DocumentViewer: {documentId: string};
};

export const contentRoutes = <></>;
