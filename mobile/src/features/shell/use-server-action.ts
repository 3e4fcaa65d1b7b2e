import type { UseMutationResult } from '@tanstack/react-query';
import { useMutation } from '@tanstack/react-query';
import { showFailure } from '@/components/ui/toast';
import { errorText } from '@/lib/error-text';

/** Something that needs the server now. If it fails, a toast says why. */
export function useServerAction<Result, Input = void>(run: (input: Input) => Promise<Result>): UseMutationResult<Result, Error, Input> {
  return useMutation({ mutationFn: run, onError: error => showFailure(errorText(error)) });
}
