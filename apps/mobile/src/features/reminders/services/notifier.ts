import { showSuccess } from '@/components';
import { i18n } from '@/i18n';
import { notifier } from '@/platform/notifier';

notifier.configure({
  channelName: (channel) => i18n.t(`reminders:channels.${channel}`),
  showInPage: ({ title, body }, open) =>
    showSuccess(`${title}\n${body}`, { label: i18n.t('reminders:open'), onPress: open }),
});

export { notifier };
