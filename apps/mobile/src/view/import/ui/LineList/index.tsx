import {
  groupOf,
  isDoubted,
  type DocumentRow,
  type JudgedLine,
  type LineGroup,
} from '@kesedar/core/import';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { dotted, PillSwitch, SectionTitle, Skeleton, Text, TextLink } from '~/shared/ui';
import { tickLines, type Draft } from '../../model/draft';
import { openNewRow } from '../../model/routes';
import { useLeftOut } from '../../model/useLeftOut';
import { LineRow, type LineWords } from '../LineRow';

const GROUPS = ['fresh', 'toCheck', 'leftOut'] as const;
const FIRST_SHOWN: LineGroup[] = ['toCheck', 'fresh', 'leftOut'];
/** Few at first, so that what comes after the rows stays within reach. */
const FIRST_PAGE = 8;
const PAGE = 50;

interface LineListProps<Line> {
  title: string;
  draft: Draft;
  lines?: readonly Line[];
  describe: (line: Line) => LineWords;
  /** Its rows can only be ticked. */
  fixed?: boolean;
  /** What a row that the user adds starts with. */
  newRow?: Partial<DocumentRow>;
}

/** Every line of the document, as new, to check or left out. */
export function LineList<Line extends JudgedLine<{ line?: number }>>({
  title,
  draft,
  lines,
  describe,
  fixed,
  newRow,
}: LineListProps<Line>) {
  const { t } = useTranslation('imports');
  const [view, setView] = useState<{ group?: LineGroup; size: number }>({ size: FIRST_PAGE });
  const leftOut = useLeftOut(draft.reading);
  if (!lines) return <Skeleton rows={Math.min(draft.lines.length, FIRST_PAGE)} />;

  const lineNumber = ({ line }: { line?: number }) => line !== undefined && t('line', { line });
  const items: Record<LineGroup, (() => ReactNode)[]> = { fresh: [], toCheck: [], leftOut: [] };
  leftOut.forEach((left, index) =>
    items.leftOut.push(() => (
      <View key={`text ${index}`} accessible className="gap-0.5 py-2.5">
        <Text weight="medium" tone="muted" numberOfLines={3}>
          {left.text}
        </Text>
        <Text size="caption" tone={left.isLoss ? 'gold' : 'muted'}>
          {dotted(lineNumber(left), left.why)}
        </Text>
      </View>
    ))
  );
  lines.forEach((line, index) => {
    const group = groupOf(line);
    items[group].push(() => {
      const words = describe(line);
      const details = [group === 'toCheck' && lineNumber(line.row), ...words.details];
      return <LineRow key={index} {...words} {...{ details, line, index, fixed }} />;
    });
  });

  const filled = FIRST_SHOWN.filter((name) => items[name].length > 0);
  const group = filled.find((name) => name === view.group) ?? filled[0] ?? 'fresh';
  const hidden = items[group].length - view.size;
  const waiting = (isOfKind: (line: Line) => boolean) =>
    lines.flatMap((line, index) =>
      isOfKind(line) && !line.duplicate && !line.included ? index : []
    );
  const unlisted = waiting((line) => line.heldBack === 'unlisted' && !isDoubted(line));
  const doubted = waiting((line) => !line.heldBack && isDoubted(line));
  const fresh = lines.filter(({ included }) => included).length;
  const known = lines.filter(({ included, duplicate }) => duplicate && !included).length;
  const tally = dotted(t('tally.fresh', { fresh }), known > 0 && t('tally.known', { known }));
  return (
    <View>
      {filled.length > 1 ? (
        <PillSwitch
          label={title}
          options={GROUPS.filter((value) => filled.includes(value)).map((value) => ({
            value,
            label: t(`groups.${value}`, { lines: items[value].length }),
          }))}
          value={group}
          onChange={(chosen) => setView({ group: chosen, size: FIRST_PAGE })}
          className="mb-2"
        />
      ) : (
        <View className="-mt-4">
          <SectionTitle title={title} aside={lines.length > 0 ? tally : t('tally.none')} />
        </View>
      )}
      {items[group].slice(0, view.size).map((draw) => draw())}
      <View className="flex-row flex-wrap justify-between gap-x-4">
        {group === 'toCheck' && unlisted.length > 1 && (
          <TextLink label={t('tickUnlisted')} onPress={() => tickLines(unlisted, true)} />
        )}
        {group === 'toCheck' && doubted.length > 1 && (
          <TextLink label={t('tickDoubted')} onPress={() => tickLines(doubted, true)} />
        )}
        {hidden > 0 && (
          <TextLink
            label={t('showMore', { lines: Math.min(hidden, PAGE) })}
            onPress={() => setView({ group, size: view.size + PAGE })}
          />
        )}
        {!fixed && <TextLink label={t('row.add')} onPress={() => openNewRow(newRow)} />}
      </View>
    </View>
  );
}
