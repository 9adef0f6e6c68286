import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  synced: { title: 'Semua tersinkron', message: 'Semua di ponsel ini sudah tersimpan di akunmu.' },
  offline: {
    badge: 'Offline',
    title: 'Kamu sedang offline',
    message: 'Lanjutkan saja. Perubahanmu tersimpan di ponsel ini dan disinkronkan saat online.',
  },
  serverProblem: {
    badge: 'Tertunda',
    title: 'Belum bisa sinkron',
    message: 'Ada gangguan di sisi kami. Perubahanmu aman di ponsel ini dan terus kami coba kirim.',
  },
  storageFull: {
    badge: 'Ruang penuh',
    title: 'Gagal menyimpan di ponsel ini',
    message:
      'Kosongkan sebagian penyimpanan. Sebelum itu, perubahan saat offline hilang jika aplikasi ditutup.',
  },
  rejected: {
    badge: 'Gagal',
    title: 'Ada perubahan yang tidak tersimpan',
    message: 'Perubahan ini tidak bisa disimpan ke akunmu dan dibatalkan. Silakan ulangi.',
  },
  pending_one: '{{count}} perubahan menunggu sinkron',
  pending_other: '{{count}} perubahan menunggu sinkron',
  rejectedEdit: 'Gagal menyimpan “{{name}}”',
  unnamedEdit: 'Perubahan terakhir',
  firstSync: 'Menyiapkan datamu…',
  firstSyncFailed: 'Beres perlu koneksi sekali untuk membawa datamu ke ponsel ini.',
  unreadableStorage: 'Beres tidak bisa membaca datanya di ponsel ini. Tidak ada yang terhapus.',
  failures: {
    offline: 'Tidak ada koneksi',
    timeout: 'Terlalu lama. Coba lagi.',
    rate_limited: 'Terlalu banyak percobaan. Tunggu beberapa menit, lalu coba lagi.',
    not_found: 'Ini sudah tidak tersedia.',
    unknown: 'Ada gangguan di sisi kami. Coba sebentar lagi.',
  },
};
