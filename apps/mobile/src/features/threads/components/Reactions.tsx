import { Reaction, type ReactionChange, type ReactionCount } from '@office/core/threads';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, nameOf, Row, Sheet, Stack, Tappable, Text } from '@/components';
import { inAList } from '@/i18n/lines';
import { colors, radius, size, space, tint } from '@/theme';

const EMOJI: Record<Reaction, string> = {
  like: '👍',
  love: '❤️',
  celebrate: '🎉',
  laugh: '😄',
  thanks: '🙏',
  seen: '👀',
};

interface ReactionsProps {
  reactions: ReactionCount[];
  /** Left out where nobody can react. */
  onReact?: (change: ReactionChange) => void;
}

interface ReactionButtonProps extends Pick<ReactionsProps, 'onReact'> {
  reaction: Reaction;
  given: ReactionCount | undefined;
  children: ReactNode;
}

function ReactionButton({ reaction, given, onReact, children }: ReactionButtonProps): ReactElement {
  const { t } = useTranslation('threads');
  const { mine = false, count = 0 } = given ?? {};
  return (
    <Tappable
      writes
      role="checkbox"
      aria-checked={mine}
      aria-label={t('reactions.counted', { name: t(`reactions.${reaction}`), count })}
      disabled={!onReact}
      onPress={() => onReact?.({ reaction, given: !mine })}
      style={styles.target}
    >
      <View style={[styles.bubble, mine && styles.mine]}>{children}</View>
    </Tappable>
  );
}

/** The reactions that were given. Tapping one adds mine, or takes it back. */
export function ReactionBar({
  reactions,
  onReact,
  children,
}: ReactionsProps & { children?: ReactNode }): ReactElement {
  return (
    <Row wrap gap="tiny">
      {reactions.map((given) => (
        <ReactionButton
          key={given.reaction}
          reaction={given.reaction}
          given={given}
          onReact={onReact}
        >
          <Text color="text">{`${EMOJI[given.reaction]} ${given.count}`}</Text>
        </ReactionButton>
      ))}
      {children}
    </Row>
  );
}

/** Every reaction to choose from, and who has given which. */
export function ReactionPicker({ reactions, onReact }: ReactionsProps): ReactElement {
  const { t } = useTranslation('threads');
  return (
    <Stack gap="tiny">
      <Row wrap gap="tiny" style={styles.picker}>
        {Reaction.options.map((reaction) => (
          <ReactionButton
            key={reaction}
            reaction={reaction}
            given={reactions.find((given) => given.reaction === reaction)}
            onReact={onReact}
          >
            <Text variant="dialogTitle">{EMOJI[reaction]}</Text>
          </ReactionButton>
        ))}
      </Row>
      {reactions.map(({ reaction, people, count }) => (
        <Text key={reaction} color="muted">
          {t('reactions.givenBy', {
            emoji: EMOJI[reaction],
            names: inAList(people.map(nameOf)),
            count: count - people.length,
          })}
        </Text>
      ))}
    </Stack>
  );
}

/** For a subject's own reactions, which have no entry's menu to be chosen from. */
export function SubjectReactions({ reactions, onReact }: Required<ReactionsProps>): ReactElement {
  const { t } = useTranslation('threads');
  const [picking, setPicking] = useState(false);
  return (
    <ReactionBar reactions={reactions} onReact={onReact}>
      <IconButton
        writes
        icon="happy-outline"
        label={t('reactions.add')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet title={t('reactions.add')} onClose={() => setPicking(false)}>
          <ReactionPicker
            reactions={reactions}
            onReact={(change) => {
              setPicking(false);
              onReact(change);
            }}
          />
        </Sheet>
      )}
    </ReactionBar>
  );
}

const styles = StyleSheet.create({
  picker: { justifyContent: 'space-between' },
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  bubble: {
    paddingVertical: space.tiny,
    paddingHorizontal: space.small,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  mine: { borderColor: colors.accent, backgroundColor: tint('accent') },
});
