// A module runs only if, or when, something of it is used. These must run from the start:
// they listen for the end of a session, read the device's storage, or answer the system.
import './strings';

import '@/api/connection';
import '@/api/offlineCache';
import '@/api/pictureSource';
import '@/api/queryClient';
import '@/api/refresh';
import '@/features/auth/services/signOut';
import '@/features/boards/hooks/views';
import '@/features/files/services/uploads';
import '@/features/reminders/hooks/notifications';
import '@/features/reminders/services/backgroundSync';
import '@/features/reminders/services/notifier';
import '@/features/schedule/hooks/calendarState';
import '@/features/search/hooks/openedLast';
import '@/platform/hover';
