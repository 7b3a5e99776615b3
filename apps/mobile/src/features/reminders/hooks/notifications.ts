import { useLinkTo } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { notifier } from '../services/notifier';
import { useInForeground } from '@/api/connection';
import { onSessionEnd } from '@/api/session';
import { useClock } from '@/i18n/clock';
import { useLanguage } from '@/i18n/language';
import { askToNotify, readNotificationAccess, useNotificationAccess } from './access';
import { useMailLanguage } from './mailLanguage';

import { backgroundSync } from '../services/backgroundSync';
import { announceNotices, forgetNotices } from '../services/notices';
import { rescheduleReminders } from '../services/reminders';
import { sources } from '../services/sources';

onSessionEnd(() => {
  useNotificationAccess.setState({ access: null, needed: false });
  void Promise.all([notifier.clear(), forgetNotices(), backgroundSync.stop()]);
});

/** Keeps the device's reminders and notices in step with the server, and opens a tapped one. */
export function useNotifications(): void {
  const settingsAt = useQuery(sources.settings).dataUpdatedAt;
  const itemsAt = useQuery(sources.items).dataUpdatedAt;
  const tasksAt = useQuery(sources.tasks).dataUpdatedAt;
  const noticesAt = useQuery(sources.notices).dataUpdatedAt;
  const { access, needed } = useNotificationAccess();
  const inForeground = useInForeground();
  const clock = useClock();
  const language = useLanguage();
  const linkTo = useLinkTo();
  useMailLanguage();

  useEffect(
    () => void rescheduleReminders(),
    [settingsAt, itemsAt, tasksAt, access, clock, language],
  );
  useEffect(() => {
    void announceNotices({ bellInSight: focusManager.isFocused() });
  }, [settingsAt, noticesAt]);

  // The member may be back from the system's settings.
  useEffect(() => void readNotificationAccess(), [inForeground]);
  // A browser asks only after a click, which the banner invites.
  useEffect(() => {
    if (needed && Platform.OS !== 'web') void askToNotify();
  }, [needed, access]);

  useEffect(() => notifier.onOpen(linkTo), [linkTo]);
  useEffect(() => void backgroundSync.start(), []);
}
