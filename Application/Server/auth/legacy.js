import {Environment, SignedDataVerifier, VerificationStatus} from '@apple/app-store-server-library';
import jwt from 'jsonwebtoken';
import {ApiError} from '../errors.js';

export const BUILD_NUMBER = /^\d+(\.\d+){0,3}$/;

/** Build numbers compare part by part, as numbers: 9 comes before 10, and 1.2 before 1.10. */
function isAtMost(build, limit) {
  const [parts, limits] = [build, limit].map(text => text.split('.').map(Number));
  const gaps = [0, 1, 2, 3].map(i => (parts[i] ?? 0) - (limits[i] ?? 0));
  return (gaps.find(gap => gap !== 0) ?? 0) <= 0;
}

/** Decides from the App Store's signed app transaction whether a copy was a paid download. */
export function createLegacyProvider({rootCertificate, bundleId, appAppleId, lastPaidBuild}) {
  // Offline, the chain is checked as of the day of signing, so an old record still verifies.
  const verifier = new SignedDataVerifier(
    [rootCertificate],
    false,
    Environment.PRODUCTION,
    bundleId,
    appAppleId,
  );

  // These two statuses come only after the signature held. A sandbox record has no Apple id.
  const isTestCopy = (error, signed) =>
    [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER].includes(
      error.status,
    ) && jwt.decode(signed).receiptType !== Environment.PRODUCTION;

  return {
    async verify(signed) {
      const record = await verifier.verifyAndDecodeAppTransaction(signed).catch(error => {
        throw new ApiError(isTestCopy(error, signed) ? 'legacyNotEligible' : 'legacyInvalid');
      });
      const build = record.originalApplicationVersion;
      if (!BUILD_NUMBER.test(build) || !isAtMost(build, lastPaidBuild)) {
        throw new ApiError('legacyNotEligible');
      }
      return {
        // Records signed before Apple added the id are told apart by their millisecond of purchase.
        purchaseKey: record.appTransactionId ?? `purchased:${record.originalPurchaseDate}`,
        purchasedAt: new Date(record.originalPurchaseDate),
      };
    },
  };
}
