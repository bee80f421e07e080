export type AnnouncementRoutes = {
  Announcements: undefined;
  AnnouncementDetail: { announcementId: string };
  AnnouncementForm: {
    scope: 'campus' | 'section' | 'group';
    scopeId?: string;
    announcementId?: string;
  };
  Notifications: undefined;
};
