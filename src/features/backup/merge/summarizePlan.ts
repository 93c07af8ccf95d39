import type { BackupSection } from '../backupFormat';
import type { MergeOutcome, MergePlan } from './mergePlan';
import type { RestorePlan } from './planRestore';

export type RecordKind = BackupSection | 'scenarios';
export type OutcomeCounts = Record<MergeOutcome, number>;
export type RestoreSummary = Record<RecordKind, OutcomeCounts>;

function countOutcomes<Item>(
  plan: MergePlan<Item>,
  isCounted: (record: Item) => boolean = () => true,
): OutcomeCounts {
  return {
    added: plan.added.filter(isCounted).length,
    updated: plan.updated.filter(isCounted).length,
    kept: plan.kept.filter(isCounted).length,
    skipped: plan.skipped.filter(isCounted).length,
  };
}

export function summarizePlan(plan: RestorePlan): RestoreSummary {
  return {
    quotes: countOutcomes(plan.quotes, (quote) => quote.parentQuoteId === null),
    scenarios: countOutcomes(plan.quotes, (quote) => quote.parentQuoteId !== null),
    drafts: countOutcomes(plan.drafts),
    shipments: countOutcomes(plan.shipments),
    rateAlerts: countOutcomes(plan.rateAlerts),
    rateSnapshots: countOutcomes(plan.rateSnapshots),
    productCosts: countOutcomes(plan.productCosts),
    settings: countOutcomes(plan.settings),
  };
}

export function countChanges(summary: RestoreSummary): number {
  return Object.values(summary).reduce((sum, { added, updated }) => sum + added + updated, 0);
}
