import type { routines as english } from '../en/routines';
import type { Translation } from '../translation';

export const routines: Translation<typeof english> = {
  title: 'Rutinitas',
  add: 'Tambah rutinitas',
  emptyTitle: 'Serahkan tugas rutinmu',
  emptyMessage:
    'Beres bisa menampilkan tagihan yang belum dibayar tiap Jumat, atau mengusulkan belanja rutin tiap Sabtu.',
  deleted: 'Rutinitas dihapus',
  paused: 'Dijeda',
  nextRun: 'Berikutnya: {{day}}, {{time}}',
  lastRun: 'Terakhir jalan · {{time}}',
  neverRun: 'Belum pernah jalan',
  runNow: 'Jalankan',
  runFailed: 'Rutinitas gagal dijalankan',
  reviewProposals_one: 'Tinjau usulan',
  reviewProposals_other: 'Tinjau {{count}} usulan',
  examples: {
    bills: 'Cek tagihan belum dibayar',
    spending: 'Tampilkan pengeluaran bulan ini',
    groceries: 'Tambah belanja telur dan beras',
    task: 'Tambah tugas siram tanaman',
  },
  scheduleConflict: {
    title: 'Kapan dijalankan?',
    message: 'Jadwal di instruksimu berbeda dengan jadwal yang dipilih.',
  },
  form: {
    new: 'Rutinitas baru',
    edit: 'Ubah rutinitas',
    instruction: 'Instruksi',
    placeholder: 'Apa yang perlu Beres kerjakan?',
    hint: 'Rutinitas mengirim laporan ke Chat, atau mengusulkan tambahan untuk kamu setujui.',
    offlineHint:
      'Bisa disimpan offline. Rutinitas mengikuti jadwal di bawah, dan instruksinya diperiksa saat sinkron.',
    unsupported: 'Beres tidak bisa mengerjakan itu. Minta laporan, atau sesuatu untuk ditambahkan.',
    examples: 'Coba salah satu',
    repeat: 'Ulangi',
    weekday: 'Hari',
    date: 'Tanggal',
    time: 'Jam',
  },
};
