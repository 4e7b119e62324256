// How a model can fail. Only the kind is ever logged: an error quotes the request and the answer.
import { APICallError, type LanguageModelMiddleware } from 'ai';
import { sumBy } from 'es-toolkit';
import type { ModelPage } from '../job';

class CutOff extends Error {}

/** No tokeniser puts two words, or more than three digits, into one token. */
const leastTokensIn = (pages: readonly ModelPage[]) =>
  sumBy(pages, (page) =>
    typeof page === 'string' ? (page.match(/\p{L}+|\d{1,3}|[.,/|]+/gu)?.length ?? 0) : 0
  );

/** A server that trims a prompt to fit, as Ollama does, reports its context's size as the prompt's. */
const USUAL_CONTEXTS = [2048, 4096, 8192];

/** A model that saw half a document still answers with confidence. */
export const refuseCutOff = (prompt: readonly ModelPage[]): LanguageModelMiddleware => ({
  specificationVersion: 'v3',
  async wrapGenerate({ doGenerate }) {
    const result = await doGenerate();
    const seen = result.usage.inputTokens.total;
    if (seen && (seen < leastTokensIn(prompt) || USUAL_CONTEXTS.includes(seen)))
      throw new CutOff('context too short for the document');
    if (result.finishReason.unified === 'length') throw new CutOff('answer cut off');
    return result;
  },
});

export function kindOfFailure(error: unknown) {
  if (error instanceof CutOff) return error.message;
  if (APICallError.isInstance(error))
    return error.statusCode ? `HTTP ${error.statusCode}` : 'unreachable';
  const isLate = error instanceof Error && ['TimeoutError', 'AbortError'].includes(error.name);
  return isLate ? 'timed out' : 'answer is not a reading';
}
