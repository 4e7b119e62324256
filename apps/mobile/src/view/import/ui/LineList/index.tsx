import type { Day } from '@kesedar/core/calendar';
import type { JudgedLine } from '@kesedar/core/import';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { dotted, Checkbox, Row, SectionTitle, Skeleton, Span, TextLink, Band } from '~/shared/ui';
import { changeLine, type Draft } from '../../model/draft';

interface Dated {
  date: Day;
  description?: string;
}

interface LineListProps<Line> {
  title: string;
  draft: Draft;
  lines?: readonly (Line & JudgedLine<Dated, Dated>)[];
  describe: (line: Line) => {
    title: string;
    details: (string | false)[];
    value: string;
    note?: ReactNode;
  };
}

export function LineList<Line>({ title, draft, lines, describe }: LineListProps<Line>) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const fresh = lines?.filter(({ included }) => included).length ?? 0;
  const known = lines?.filter(({ included, duplicate }) => duplicate && !included).length ?? 0;
  const tally = dotted(t('tally.fresh', { fresh }), known > 0 && t('tally.known', { known }));

  /** A row the user has been through needs no more warning. */
  const doubtAbout = (index: number) =>
    draft.lines[index]?.row === draft.lines[index]?.asRead &&
    draft.reading.warnings.find(({ row }) => row === index);

  /** Names the record a row resembles, unless that would only repeat the row. */
  const likeness = ({ description, date }: Dated, row: Dated) =>
    (Boolean(description) || date !== row.date) &&
    `\n${t('resembles', { record: compact([description, format.shortDay(date)]).join(', ') })}`;

  return (
    <View className="-mt-4">
      <Band />
      <SectionTitle title={title} aside={lines && (lines.length > 0 ? tally : t('tally.none'))} />
      {!lines && <Skeleton rows={draft.lines.length} />}
      {lines?.map((line, index) => {
        const { details, note, ...texts } = describe(line);
        const doubt = doubtAbout(index);
        const flag = line.duplicate ?? (!note && line.heldBack);
        return (
          <View key={index} className="-ml-2.5 flex-row items-center gap-1">
            <Checkbox
              label={t('include', texts)}
              checked={line.included}
              onChange={(chosen) => changeLine(index, { chosen })}
            />
            <View className="flex-1">
              <Row
                {...texts}
                tone={line.included ? 'ink' : 'muted'}
                subtitle={
                  <>
                    {dotted(...details)}
                    {flag === 'probable' && line.match && likeness(line.match, line.row)}
                    {doubt && <Span tone="gold">{`\n${t(`warnings.${doubt.code}`)}`}</Span>}
                  </>
                }
                note={flag ? t(`flags.${flag}`) : note}
                noteTone={flag && flag !== 'recorded' ? 'gold' : 'muted'}
                onPress={() => router.navigate({ pathname: '/import/row', params: { index } })}
              />
            </View>
          </View>
        );
      })}
      <TextLink label={t('row.add')} onPress={() => router.navigate('/import/row')} />
    </View>
  );
}
