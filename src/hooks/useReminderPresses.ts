import type { RecordRequest } from './useRecordRequest';

export function useReminderPresses(
  onRequest: (request: RecordRequest) => void,
): void {
  void onRequest;
}
