import {
  getEntitlement,
  hasFeature,
  type PaidFeature,
  type PlanState,
} from '@dashcam/core/plans/entitlement';

import {ApiError} from '../http/ApiError';

/** @throws ApiError `plan_required`. */
export function assertFeature(account: PlanState, feature: PaidFeature, timestamp: number): void {
  const {tier} = getEntitlement(account, timestamp);
  if (!hasFeature(tier, feature)) {
    throw new ApiError('plan_required', `tier (${tier}) does not include ${feature}`);
  }
}
