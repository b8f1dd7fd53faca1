import type { Locale } from '@tallywalk/core';
import type { PlannedRow } from '@tallywalk/core/importing';
import { useEffect, useRef, useState } from 'react';
import { useRefreshSetupData } from '../../../api/bootstrap';

export interface FirstPassword {
  name: string;
  username: string;
  password: string;
  locale: Locale | null;
}

export interface TaskResult {
  firstPassword?: FirstPassword;
  /** The server refused this row, and the import goes on without it. */
  refusedRow?: PlannedRow;
}

/** One request. Running it again after a lost reply must add nothing twice. */
export interface ImportTask {
  recordCount: number;
  runTask: () => Promise<TaskResult | undefined>;
}

export interface ImportJob {
  /** What the tasks do, in the user's words. */
  summary: string[];
  problemRows: PlannedRow[];
  tasks: ImportTask[];
}

export interface ImportRun extends ImportJob {
  status: 'running' | 'stopped' | 'finished';
  /** One entry for each completed task. */
  results: TaskResult[];
  error?: unknown;
}

/** Runs a job's tasks in turn. After a failure, it can continue at the task that failed. */
export function useImportRun() {
  const refreshSetupData = useRefreshSetupData();
  const [run, setRun] = useState<ImportRun | null>(null);
  // Nobody would see the passwords of users who were created after the page was left.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  async function runJob(job: ImportJob, completedResults: TaskResult[] = []): Promise<void> {
    let results = completedResults;
    let error: unknown;
    try {
      for (const { runTask } of job.tasks.slice(results.length)) {
        if (!isMountedRef.current) break;
        setRun({ ...job, status: 'running', results });
        results = [...results, (await runTask()) ?? {}];
      }
    } catch (taskError) {
      error = taskError;
    }
    const refresh = refreshSetupData();
    if (!error) await refresh;
    setRun({ ...job, status: error ? 'stopped' : 'finished', results, error });
  }

  return {
    run,
    startRun: (job: ImportJob) => void runJob(job),
    resumeRun: () => void (run && runJob(run, run.results)),
    clearRun: () => setRun(null),
  };
}
