export const PERMISSION_STORAGE_KEY = 'preview.notificationPermission';
