import type { ReplyOf, RequestOf } from '@vouch/contract/api';
import { useState } from 'react';
import { useAction, type useWrite, type Write } from '@/hooks/useWrite';
import { call, type RequestArgs, type WriteName } from '@/lib/api/client';
import type { AnyRequest } from '@/lib/api/transport';
import { withConfirmation } from './confirmation';

/** `useWrite` for a call that the PIN guards. It asks for biometrics or the PIN only if the server wants them. */
export function useConfirmedWrite<Name extends WriteName>(
  name: Name,
  options: Parameters<typeof useWrite<Name>>[1] = {},
): Write<RequestOf<Name>, ReplyOf<Name>> {
  const [didBackOut, setDidBackOut] = useState(false);
  const write = useAction(
    (request: RequestOf<Name>) =>
      withConfirmation((proof) => {
        const { body, ...rest } = request as AnyRequest;
        const args: unknown = [{ ...rest, body: { ...body, ...proof } }];
        return call<Name>(name, ...(args as RequestArgs<Name, never>));
      }),
    {
      ...options,
      onSuccess(reply, request) {
        setDidBackOut(reply === undefined);
        return reply === undefined ? undefined : options.onSuccess?.(reply, request);
      },
    },
  );
  return { ...write, isDone: write.isDone && !didBackOut };
}
