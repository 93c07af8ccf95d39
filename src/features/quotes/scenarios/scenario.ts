import isEqual from 'fast-deep-equal';

import { normalizeSearchText } from '../../../lib/text/normalizeSearchText';
import type { QuoteContent, QuoteInput } from '../../calculator/quoteInput';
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

/** Compares inputs, since a name stays when the scenario or its base quote is edited. */
export function hasScenarioWithInput(scenarios: readonly Quote[], input: QuoteInput): boolean {
  return scenarios.some((scenario) => isEqual(scenario.input, input));
}

/** Returns the first numbered name that is free, counting from `firstNumber`. */
export function findFreeScenarioName(
  scenarios: readonly Quote[],
  firstNumber: number,
  formatName: (scenarioNumber: number) => string,
): string {
  let scenarioNumber = firstNumber;
  while (isScenarioNameTaken(scenarios, formatName(scenarioNumber))) scenarioNumber += 1;
  return formatName(scenarioNumber);
}
