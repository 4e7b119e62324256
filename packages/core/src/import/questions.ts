// What only the user can say about a document and their records.
import type { Kurus } from '../money';

export const PLAN_CHOICES = {
  /** A statement lacks a plan that is running. */
  missingPlan: ['ended', 'deferred', 'running'],
  severalParts: ['onePlan', 'separatePlans'],
  /** The card's limit was typed after the statement's cut. */
  limit: ['typedLimit', 'printedLimit'],
} as const;

export type PlanAnswer = (typeof PLAN_CHOICES)[keyof typeof PLAN_CHOICES][number];
export type PlanAnswers = Readonly<Record<string, PlanAnswer>>;

interface Topic {
  about: keyof typeof PLAN_CHOICES;
  id: string;
  subject?: string;
  /** The figures that the question is about. */
  amounts?: Record<string, Kurus>;
}

export interface PlanQuestion extends Topic {
  /** What the plan follows: the user's answer, or else the likeliest. */
  answer: PlanAnswer;
  /** A wrong guess would change what is owed, so the user is asked before it is applied. */
  isOpen: boolean;
}

export const asked = (topic: Topic, assumed: PlanAnswer, answers?: PlanAnswers): PlanQuestion => ({
  ...topic,
  answer: answers?.[topic.id] ?? assumed,
  isOpen: topic.about !== 'limit' && !answers?.[topic.id],
});
