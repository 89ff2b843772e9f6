import type { LoginReply } from '@toeboard/domain';
import type { ApiClient } from '~/api/client';
import { failureCodeOf } from '~/api/failure';
import type { Device } from '~/device/types';
import { openVault } from './vault';
import { createVerifiers, type HashPassword } from './verifiers';

export interface Password {
  email: string;
  password: string;
}

export type Connection = ReturnType<typeof connect>;

/** This install's dealings with one server, before anyone in particular is signed in. */
export function connect(
  device: Device,
  deviceId: string,
  serverUrl: string,
  api: ApiClient,
  hashPassword: HashPassword,
) {
  const vault = openVault(device.secrets, deviceId);
  const verifiers = createVerifiers(device, vault, serverUrl, hashPassword);

  return {
    serverUrl,
    deviceId,
    api,
    vault,
    verifiers,

    /** Signs in online, and keeps the offline verifier in step with what the server says. */
    async login({ email, password }: Password): Promise<LoginReply> {
      try {
        const reply = await api.login({
          email,
          password,
          device: { id: deviceId, name: device.system.deviceName },
        });
        await verifiers.remember(email, password, reply.user.id);
        return reply;
      } catch (error) {
        if (failureCodeOf(error) === 'account_disabled') await verifiers.forget(email);
        if (failureCodeOf(error) === 'wrong_credentials')
          await verifiers.forgetPassword(email, password);
        throw error;
      }
    },
  };
}
