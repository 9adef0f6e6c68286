import type { today as english } from '../en/today';
import type { Translation } from '../translation';

export const today: Translation<typeof english> = {
  addTask: 'Tambah tugas hari ini',
  progress_one: '{{doneCount}} dari {{count}} tugas selesai',
  progress_other: '{{doneCount}} dari {{count}} tugas selesai',
  noTasks: 'Tidak ada tugas',
  summary: { written: 'Ringkasan {{time}}', live: 'Sekilas harimu' },
  counts: {
    overdueTasks_one: '{{count}}\u00a0terlambat',
    overdueTasks_other: '{{count}}\u00a0terlambat',
    appointments_one: '{{count}}\u00a0janji',
    appointments_other: '{{count}}\u00a0janji',
    dueTasks_one: '{{count}}\u00a0tugas',
    dueTasks_other: '{{count}}\u00a0tugas',
    bills_one: '{{count}}\u00a0tagihan',
    bills_other: '{{count}}\u00a0tagihan',
    receivables_one: '{{count}}\u00a0piutang',
    receivables_other: '{{count}}\u00a0piutang',
    goals_one: '{{count}}\u00a0tenggat',
    goals_other: '{{count}}\u00a0tenggat',
  },
  checkIn: { title: 'Check-in dari {{clientName}}', review: 'Tinjau usulannya' },
  proposals_one: '{{count}} usulan menunggu',
  proposals_other: '{{count}} usulan menunggu',
  sections: {
    overdueTasks: 'Terlambat',
    appointments: 'Janji',
    dueTasks: 'Tugas',
    bills: 'Tagihan',
    receivables: 'Piutang',
    goals: 'Tenggat target',
    doneTasks: 'Selesai hari ini',
  },
  timeline: { allDay: 'Sepanjang hari', now: 'Sedang berlangsung', startsIn: '{{duration}} lagi' },
  nothingPlanned: {
    title: 'Harimu lowong',
    message: 'Ketik rencana di Chat atau ketuk +, nanti muncul di sini pada harinya.',
  },
  allDone: { title: 'Semua beres', message: 'Urusan hari ini sudah selesai. Selamat bersantai.' },
};
