import { createModuleLink } from '@/link/moduleLink';
import { runUntilSettled } from '@dev/doubles/runUntilSettled';
import { createTransportFixture } from '@dev/doubles/transportFixture';
import { createFakeModule } from '@dev/module/fakeModule';
import { MODULE_PROFILES } from '@dev/module/moduleProfiles';

test.each([23, 185, 517])(
  'a setting written through ModuleLink is read back from the fake module at MTU %i',
  async (negotiatedMtu) => {
    const { acceptConnection } = createFakeModule(MODULE_PROFILES[0]);
    const { transport, system } = createTransportFixture({ acceptConnection });
    system.negotiatedMtu = negotiatedMtu;
    const link = createModuleLink(transport);
    await runUntilSettled(link.connectModule('module-1'));

    await runUntilSettled(link.sendCommand({ op: 'set', key: 'masterVolume', value: 41 }));

    const settings = await runUntilSettled(link.sendCommand({ op: 'get', key: 'settings' }));
    expect(settings).toMatchObject({ masterVolume: 41 });
  },
);
