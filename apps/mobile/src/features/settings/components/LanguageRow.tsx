import { Language, LANGUAGES } from '@office/core/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet, showFailure } from '@/components';
import { chooseLanguage, useLanguage } from '@/i18n/language';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { choice, language } = useLanguage();
  const [open, setOpen] = useState(false);
  const title = t('language.title');
  const options = [
    { value: null, label: t('language.device') },
    ...Language.options.map((value) => ({ value, label: LANGUAGES[value].name })),
  ];

  function choose(chosen: Language | null): void {
    chooseLanguage(chosen).catch(() => showFailure(t('common:offline.failure')));
  }

  return (
    <>
      <ListRow
        lead="language-outline"
        title={title}
        detail={LANGUAGES[language].name}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={title}
          options={options}
          value={choice}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
