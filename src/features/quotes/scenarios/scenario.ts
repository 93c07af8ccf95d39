import { normalizeSearchText } from '../../../lib/text/normalizeSearchText';
import type { QuoteContent } from '../../calculator/quoteInput';
import { createQuote, type Quote } from '../quote';

export const MAX_SCENARIO_COUNT = 50;

export interface ScenarioIdentity {
  parentQuoteId: string;
  scenarioName: string;
}

export function createScenario(
  content: QuoteContent,
  identity: ScenarioIdentity,
  now: Date,
): Quote {
  return { ...createQuote(content, now), ...identity };
}

export function isScenarioNameTaken(scenarios: readonly Quote[], name: string): boolean {
  const key = normalizeSearchText(name);
  return scenarios.some((scenario) => normalizeSearchText(scenario.scenarioName ?? '') === key);
}

/** Returns the first numbered name that is free, starting after the number of `scenarios`. */
export function findFreeScenarioName(
  scenarios: readonly Quote[],
  formatName: (scenarioNumber: number) => string,
): string {
  let scenarioNumber = scenarios.length + 1;
  while (isScenarioNameTaken(scenarios, formatName(scenarioNumber))) scenarioNumber += 1;
  return formatName(scenarioNumber);
}
