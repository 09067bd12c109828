import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { findNextIssue, type MeterIssue, type MeterReview } from '@/domain/readings/meterIssues';
import { listChanges, type MeterEntry, type MeterRecords } from '@/domain/readings/meterRecords';
import { applyAnswer, type MeterAnswer, startReview } from '@/domain/readings/meterReview';
import { useToday } from '@/hooks/common/useToday';
import type { Change } from '@/types/records';

export interface MeterQuestion<Issue extends MeterIssue = MeterIssue> {
  review: MeterReview;
  issue: Issue;
  onAnswer(answer: MeterAnswer): void;
  onCancel(): void;
}

export interface MeterReviewer {
  /** Render a MeterPrompt while it is set. */
  question: MeterQuestion | null;
  /** Resolves to the changes that save `entry` and the answers, or to null when cancelled. */
  reviewEntry(entry: MeterEntry): Promise<Change[] | null>;
}

export function useMeterReview(records: MeterRecords): MeterReviewer {
  const { getCurrentTime } = useServices();
  const today = useToday();
  const [question, setQuestion] = useState<MeterQuestion | null>(null);

  async function resolveIssues(review: MeterReview): Promise<MeterReview | null> {
    const issue = findNextIssue(review);
    if (!issue) return review;
    const answer = await new Promise<MeterAnswer | null>((resolve) => {
      setQuestion({ review, issue, onAnswer: resolve, onCancel: () => resolve(null) });
    });
    return answer && resolveIssues(applyAnswer(review, answer, getCurrentTime()));
  }

  async function reviewEntry(entry: MeterEntry): Promise<Change[] | null> {
    const review = await resolveIssues(startReview(records, entry, today));
    setQuestion(null);
    return review && listChanges(review.before, review.after);
  }

  return { question, reviewEntry };
}
