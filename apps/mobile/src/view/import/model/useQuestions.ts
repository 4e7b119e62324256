import { COST_BASES, DATE_ORDERS, DECIMAL_MARKS, type Question } from '@kesedar/core/document';
import { PLAN_CHOICES, type PlanQuestion } from '@kesedar/core/import';
import { useMutation } from '@tanstack/react-query';
import { mapValues } from 'es-toolkit';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import type { MenuItem } from '~/shared/ui';
import { answerPlan, useReview } from './draft';
import { keepAnswers, readAgain } from './readAgain';

export interface PreviewQuestion {
  id: string;
  title: string;
  message: string;
  options: MenuItem[];
  /** It has to be answered before Confirm. */
  isOpen: boolean;
}

const READINGS = {
  dateOrder: DATE_ORDERS.map((value) => ({ value, word: value })),
  decimalMark: DECIMAL_MARKS.map(
    (value) => ({ value, word: value === ',' ? 'comma' : 'point' }) as const
  ),
  costBasis: COST_BASES.map((value) => ({ value, word: `${value}Cost` }) as const),
};

/** What the reader could read two ways, then what the records leave in doubt. */
export function useQuestions(ofPlan: readonly PlanQuestion[] = []) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { questions: ofReader, upload } = useReview();
  const { mutate, isPending } = useMutation({ mutationFn: readAgain, gcTime: 0 });

  function aboutReading({ about, example, assumed }: Question): PreviewQuestion {
    const answer = upload?.answers[about];
    return {
      id: about,
      title: t(`questions.${about}.title`, { example }),
      message: t(`questions.${about}.message`),
      isOpen: !answer,
      options: READINGS[about].map(({ value, word }) => ({
        label: t(`answers.${word}`),
        selected: value === answer,
        onPress: () => (value === (answer ?? assumed) ? keepAnswers : mutate)({ [about]: value }),
      })),
    };
  }

  function aboutPlan({ id, about, subject, amounts, answer, isOpen }: PlanQuestion) {
    const replace = { subject, ...mapValues(amounts ?? {}, (amount) => format.kurus(amount)) };
    return {
      id,
      title: t(`questions.${about}.title`, { replace }),
      message: t(`questions.${about}.message`, { replace }),
      isOpen,
      options: PLAN_CHOICES[about].map((choice) => ({
        label: t(`answers.${choice}`, { replace }),
        selected: !isOpen && choice === answer,
        onPress: () => answerPlan(id, choice),
      })),
    };
  }

  return {
    questions: [...ofReader.map(aboutReading), ...ofPlan.map(aboutPlan)],
    isReading: isPending,
  };
}
