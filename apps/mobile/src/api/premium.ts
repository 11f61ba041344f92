import { z } from 'zod';
import { entitlementSchema, type Entitlement, type PurchaseProof } from '@core/premium';
import { demoStateSchema, type DemoState } from '@core/premiumDemo';
import { jobSchema, type Job, type Order, type Report } from '@core/premiumGeneration';
import { request } from './client';
import { ensureSession } from './session';

export function fetchEntitlement(): Promise<Entitlement> {
  return request(entitlementSchema, { url: '/v1/entitlement' });
}

export async function submitPurchase(proof: PurchaseProof): Promise<Entitlement> {
  await ensureSession();
  return request(entitlementSchema, { method: 'post', url: '/v1/purchases', data: proof, timeout: 45_000 });
}

/** Safe to repeat with the same key: it then answers with the job that the first call made. */
export function placeOrder(key: string, order: Order): Promise<Job> {
  return request(jobSchema, {
    method: 'post',
    url: `/v1/generate/${order.kind}`,
    headers: { 'Idempotency-Key': key },
    data: order.request,
    timeout: 45_000,
  });
}

export function fetchJob(key: string): Promise<Job> {
  return request(jobSchema, { url: `/v1/jobs/${key}` });
}

export async function confirmDelivery(key: string): Promise<void> {
  await request(z.unknown(), { method: 'post', url: `/v1/jobs/${key}/receipt`, data: {} });
}

export async function sendReport(report: Report): Promise<void> {
  await ensureSession();
  await request(z.unknown(), { method: 'post', url: '/v1/reports', data: report });
}

export function readDemo(): Promise<DemoState> {
  return request(demoStateSchema, { url: '/v1/demo' });
}

export function changeDemo(change: Partial<DemoState>): Promise<DemoState> {
  return request(demoStateSchema, { method: 'patch', url: '/v1/demo', data: change });
}
