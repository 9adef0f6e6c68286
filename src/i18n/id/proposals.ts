import type { proposals as english } from '../en/proposals';
import type { Translation } from '../translation';

export const proposals: Translation<typeof english> = {
  title: 'Usulan',
  pending: 'Menunggu keputusanmu',
  history: 'Riwayat',
  emptyTitle: 'Belum ada usulan',
  emptyMessage:
    'Rutinitas dan asisten yang terhubung mengusulkan perubahan di sini. Tidak ada yang berubah sebelum kamu setujui.',
  openRoutines: 'Buat rutinitas',
  openConnections: 'Hubungkan asisten',
  nothingPending: 'Tidak ada yang menunggu keputusanmu.',
  offline: 'Belum tersambung ke Beres. Menyetujui atau menolak perlu koneksi.',
  idea: 'Ide',
  timeLeft: 'Sisa {{duration}}',
  approve: 'Setujui',
  reject: 'Tolak',
  showChanges_one: 'Lihat {{count}} perubahan',
  showChanges_other: 'Lihat {{count}} perubahan',
  hideChanges: 'Sembunyikan perubahan',
  statuses: { approved: 'Disetujui', rejected: 'Ditolak', expired: 'Kedaluwarsa' },
  toasts: { approved: 'Disetujui dan disimpan', rejected: 'Ditolak. Tidak ada yang diubah.' },
  closed: 'Usulan ini sudah kedaluwarsa atau sudah diputuskan.',
  outdated: {
    title: 'Sudah tidak sesuai',
    message:
      'Datamu berubah setelah usulan ini dibuat, jadi tidak bisa disetujui. Tolak untuk mempertahankan datamu.',
  },
  conflicts: {
    edited: 'Ini sudah diubah setelahnya',
    deleted: 'Ini sudah dihapus setelahnya',
    parentDeleted: 'Catatan induknya sudah dihapus',
  },
};
