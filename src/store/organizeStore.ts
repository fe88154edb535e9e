import { create } from 'zustand';
import type { OrganizeRun, Suggestion } from '@/services/organize';

/** The current run. `suggestions` are those that the user has not answered yet. */
interface OrganizeState extends OrganizeRun {
  acceptedCount: number;
}

export const useOrganizeStore = create<OrganizeState>(() => ({
  suggestions: [],
  pendingScanCount: 0,
  remainingRunCount: null,
  acceptedCount: 0,
}));

export function setOrganizeRun(run: OrganizeRun): void {
  useOrganizeStore.setState({ ...run, acceptedCount: 0 });
}

export function clearOrganizeRun(): void {
  useOrganizeStore.setState(useOrganizeStore.getInitialState());
}

export function removeSuggestions(
  answered: readonly Suggestion[],
  answer: 'accepted' | 'rejected',
): void {
  const scanIds = new Set(answered.map(({ scan }) => scan.id));
  useOrganizeStore.setState(({ suggestions, acceptedCount }) => {
    const remaining = suggestions.filter(({ scan }) => !scanIds.has(scan.id));
    const removedCount = suggestions.length - remaining.length;
    return {
      suggestions: remaining,
      acceptedCount: acceptedCount + (answer === 'accepted' ? removedCount : 0),
    };
  });
}

export function toggleKeepsTitle(scanId: string): void {
  useOrganizeStore.setState(({ suggestions }) => ({
    suggestions: suggestions.map((suggestion) =>
      suggestion.scan.id === scanId
        ? { ...suggestion, keepsTitle: !suggestion.keepsTitle }
        : suggestion,
    ),
  }));
}
