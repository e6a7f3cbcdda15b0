import { staffEndpoints } from '@clicker/core/api/staff';
import { aSignUp } from './rows';
import { signUp, signUpColleague } from './server-client';

/** A school with a principal, Meera Nair, and two teachers. */
export async function aStaff(server) {
  const principal = await signUp(server, aSignUp({ role: 'principal' }));
  const teacher = await signUpColleague(server, principal);
  const colleague = await signUpColleague(server, principal);
  return {
    principal,
    teacher,
    colleague,
    handOver: ({ id: classId }, to) =>
      principal.call(staffEndpoints.handOver, { classId, teacherId: to.user.id }),
    dismiss: ({ user }) => principal.call(staffEndpoints.remove, { userId: user.id }),
  };
}
