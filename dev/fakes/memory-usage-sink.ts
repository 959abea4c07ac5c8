import type { UsageRecord, UsageSink } from "@/services/usage-sink";

export interface MemoryUsageSink extends UsageSink {
  records: UsageRecord[];
}

export function createMemoryUsageSink(): MemoryUsageSink {
  const records: UsageRecord[] = [];
  return { records, sendRecord: (record) => void records.push(record) };
}
