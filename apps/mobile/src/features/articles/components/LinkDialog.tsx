import { tidy } from '@office/core/common';
import { find } from 'linkifyjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Dialog, isSafeLink } from '@/components';
import { TextField, useCheckedForm } from '@/components/form';
import { i18n } from '@/i18n';

/** `#leave` points at a heading of the same text. */
const isUsable = (address: string): boolean => isSafeLink(address) || /^#\S+$/.test(address);

/** People leave out `https://` and `mailto:`. */
function wholeAddress(typed: string): string {
  const address = tidy(typed);
  return isUsable(address) ? address : (find(address, { defaultProtocol: 'https' })[0]?.href ?? '');
}

const Link = z.object({
  address: z
    .string()
    .overwrite(wholeAddress)
    .refine(isUsable, { error: () => i18n.t('articles:link.unusable') }),
  label: z.string(),
});

interface LinkDialogProps {
  label: string;
  onAdd: (address: string, label: string) => void;
  onClose: () => void;
}

/** It changes only the text being written, so unlike a `FormDialog` it works offline. */
export function LinkDialog({ label, onAdd, onClose }: LinkDialogProps): ReactElement {
  const { t } = useTranslation('articles');
  const form = useCheckedForm({
    schema: Link,
    initial: { address: '', label },
    send: (values) => Link.parseAsync(values),
    onDone(link) {
      onClose();
      onAdd(link.address, link.label.trim());
    },
  });

  return (
    <Dialog
      title={t('tools.link')}
      onClose={onClose}
      footer={<Button label={t('link.add')} onPress={form.submit} />}
    >
      <TextField
        autoFocus
        form={form}
        name="address"
        label={t('link.address')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField form={form} name="label" label={t('link.label')} />
    </Dialog>
  );
}
