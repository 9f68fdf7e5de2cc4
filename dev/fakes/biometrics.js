/** `authenticate` stands in for the system prompt. Set `isEnrolled` to simulate a phone without one. */
export function createFakeBiometrics(authenticate = async () => 'success') {
  const biometrics = {
    isEnrolled: true,
    getCapability: async () => ({ isEnrolled: biometrics.isEnrolled, methodName: 'Face ID' }),
    authenticate,
  };
  return biometrics;
}
