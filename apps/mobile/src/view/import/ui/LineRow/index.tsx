import { needsCorrecting, type JudgedLine } from '@kesedar/core/import';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { Badge, Checkbox, dotted, Row, Span } from '~/shared/ui';
import { tickLines } from '../../model/draft';
import { openRow } from '../../model/routes';
import { doubtsOf, flagOf } from '../../model/warnings';

export interface LineWords {
  title: string;
  details: (string | false | undefined)[];
  value: string;
  note?: ReactNode;
  /** The record that it probably repeats. */
  record?: string;
}

interface LineRowProps extends LineWords {
  line: JudgedLine<unknown>;
  index: number;
  fixed?: boolean;
}

export function LineRow({ line, index, fixed, details, note, record, ...texts }: LineRowProps) {
  const { t } = useTranslation('imports');
  const open = fixed ? undefined : () => openRow(index, line);
  const flag = flagOf(line);
  return (
    <View className="-ml-2.5 flex-row items-center gap-1">
      <Checkbox
        label={t('include', texts)}
        checked={line.included}
        onChange={(chosen) => (open && needsCorrecting(line) ? open() : tickLines([index], chosen))}
      />
      <View className="flex-1">
        <Row
          {...texts}
          tone={line.included ? 'ink' : 'muted'}
          subtitle={
            <>
              {dotted(...details)}
              {flag === 'probable' && record && `\n${t('resembles', { record })}`}
              {flag === 'untracked' && `\n${t('leaveUnticked')}`}
              {doubtsOf(line).map((code) => (
                <Span key={code} tone="gold">{`\n${t(`warnings.${code}`)}`}</Span>
              ))}
            </>
          }
          note={
            flag ? (
              // Large text gives the note a whole line, which a badge by itself would fill.
              <View className="shrink flex-row">
                <Badge label={t(`flags.${flag}`)} tone={flag === 'recorded' ? 'muted' : 'gold'} />
              </View>
            ) : (
              note
            )
          }
          onPress={open}
        />
      </View>
    </View>
  );
}
