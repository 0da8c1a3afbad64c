import { createTestFunctionServices, type TestFunctionServices } from '@test/function-services';

import { runAdminCommand, USAGE } from './commands';

let services: TestFunctionServices;

beforeEach(async () => {
  services = createTestFunctionServices();
  await services.auth.createUser({ uid: 'alex', email: 'alex@matside.test' });
});

function runCommand(commandLine: string): Promise<string> {
  return runAdminCommand(services, commandLine.split(' '), services.clock.now);
}

async function readField(path: string, field: string): Promise<unknown> {
  return (await services.firestore.doc(path).get()).get(field);
}

it('grants Pro until a date', async () => {
  await runCommand('grant-pro Alex@matside.test 2028-01-01');
  expect(await readField('entitlements/alex', 'expiresAt')).toBe(Date.UTC(2028, 0, 1));
});

it('revokes Pro at once', async () => {
  await runCommand('grant-pro alex@matside.test 2028-01-01');
  await runCommand('revoke-pro alex@matside.test');
  expect(await readField('entitlements/alex', 'expiresAt')).toBe(services.clock.now);
});

it('grants and revokes the instructor role', async () => {
  await runCommand('grant-instructor alex@matside.test');
  expect(await readField('roles/alex', 'isInstructor')).toBe(true);
  await runCommand('revoke-instructor alex@matside.test');
  expect(await readField('roles/alex', 'isInstructor')).toBeUndefined();
});

it.each([
  ['grant-pro sam@matside.test 2028-01-01', 'No account has the email sam@matside.test'],
  ['grant-pro alex@matside.test 2020-01-01', 'must be a future date'],
  ['grant-pro alex@matside.test 2028-02-30', 'must be a future date'],
  ['grant-instructor alex', 'must be an email address'],
  ['promote alex@matside.test', USAGE],
])('refuses "%s"', async (commandLine, expectedMessage) => {
  await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage);
});
