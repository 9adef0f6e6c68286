import { useAccount, useRequest, useServices, useToday, type Request } from '@/services';

// Years of transactions are several megabytes.
const EXPORT_TIMEOUT_MS = 120_000;

export function useExportData(): Request<[]> {
  const { api, sync } = useAccount();
  const { files } = useServices().device;
  const today = useToday();

  return useRequest(async () => {
    // The export is built on the server, which needs the queued edits first.
    await sync.synchronize();
    const { data } = await api.exportAccount({ timeout: EXPORT_TIMEOUT_MS });
    await files.shareJson(`beres-${today}.json`, JSON.stringify(data, null, 2));
  });
}
