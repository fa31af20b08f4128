import { useRef, useState } from 'react';
import { AppError } from '../domain/AppError';
import { describeError } from '../text/errorText';
import { useToast } from './useToast';

/**
 * Wraps an async event handler. Returns `[runTask, isRunning]`. A call while the task runs is ignored, so a double
 * tap acts once, and a failure is shown as a toast.
 */
export function useTask(task) {
  const showToast = useToast();
  const isLockedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(...taskArguments) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await task(...taskArguments);
    } catch (error) {
      const { title, message } = describeError(error.code);
      showToast(`${title}. ${message}`);
      if (!(error instanceof AppError)) {
        console.error(error);
      }
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
