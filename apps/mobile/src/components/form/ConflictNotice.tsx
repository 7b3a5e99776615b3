import { differingParts, type Conflict, type Side } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Choice, Dialog, Stack, Text } from '@/components';
import { inAList } from '@/i18n/lines';
import { colors, radius, space, tint } from '@/theme';

import { labelAt, wordsAt } from './captions';
import type { CheckedForm, Conflicts } from './useCheckedForm';

const SIDES = ['mine', 'theirs'] as const;

interface SideChoiceProps {
  label: string;
  words: Record<Side, string>;
  chosen: Side | undefined;
  onChoose: (side: Side) => void;
}

function SideChoice({ label, words, chosen, onChoose }: SideChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="small" role="radiogroup" aria-label={t('conflict.versionsOf', { label })}>
      <Text variant="strong">{label}</Text>
      {SIDES.map((side) => (
        <View key={side} style={[styles.side, side === chosen && styles.chosen]}>
          <Choice
            role="radio"
            label={t(`conflict.${side}`)}
            checked={side === chosen}
            onChange={() => onChoose(side)}
          />
          <Text selectable variant="label">
            {words[side]}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

interface ConflictProps<Values extends FieldValues> {
  form: CheckedForm<Values>;
  conflicts: Conflicts<Values>;
}

function Comparison<Values extends FieldValues>({
  form: { captions, submit },
  conflicts: { resolve, setComparing },
  list,
}: ConflictProps<Values> & { list: Conflict[] }): ReactElement {
  const { t } = useTranslation();
  const [sides, setSides] = useState<Record<string, Side>>({});

  function save(): Promise<void> {
    setComparing(false);
    resolve(sides);
    return submit();
  }

  return (
    <Dialog
      title={t('conflict.title')}
      onClose={() => setComparing(false)}
      footer={
        <Button
          writes
          label={t('conflict.save')}
          disabled={list.some(({ path }) => !sides[path])}
          onPress={save}
        />
      }
    >
      <Text color="body">{t('conflict.hint')}</Text>
      {list.map(({ path, mine, theirs }) => (
        <SideChoice
          key={path}
          label={labelAt(captions, path)}
          words={differingParts(wordsAt(captions, path, mine), wordsAt(captions, path, theirs))}
          chosen={sides[path]}
          onChoose={(side) => setSides({ ...sides, [path]: side })}
        />
      ))}
    </Dialog>
  );
}

function Notice<Values extends FieldValues>(props: ConflictProps<Values>): ReactElement | null {
  const { t } = useTranslation();
  const { form, conflicts } = props;
  const list = conflicts.listFor(useWatch({ control: form.control }) as Values);
  if (list.length === 0) return null;

  const fields = inAList([...new Set(list.map(({ path }) => labelAt(form.captions, path)))]);
  return (
    <>
      <Banner icon="git-compare-outline" message={t('conflict.banner', { fields })}>
        <Button
          compact
          kind="link"
          label={t('conflict.compare')}
          onPress={() => conflicts.setComparing(true)}
        />
      </Banner>
      {conflicts.isComparing && <Comparison key={conflicts.version} {...props} list={list} />}
    </>
  );
}

/** Tells of fields that a colleague has changed too, and lets the person choose in each. */
export function ConflictNotice<Values extends FieldValues>({
  form,
}: {
  form: CheckedForm<Values>;
}): ReactElement | null {
  return form.conflicts ? <Notice form={form} conflicts={form.conflicts} /> : null;
}

const styles = StyleSheet.create({
  side: {
    paddingHorizontal: space.medium,
    paddingBottom: space.medium,
    borderRadius: radius.field,
    backgroundColor: colors.control,
  },
  chosen: { backgroundColor: tint('accent') },
});
