import type { connections as english } from '../en/connections';
import type { Translation } from '../translation';

export const connections: Translation<typeof english> = {
  title: 'Koneksi',
  enterCode: 'Masukkan kode',
  copyFailed: 'Gagal menyalin. Tekan dan tahan teksnya untuk memilih.',
  address: {
    title: 'Alamat konektor',
    message:
      'Asisten yang terhubung bisa membaca agendamu dan mengusulkan perubahan. Kamu yang memutuskan.',
    copy: 'Salin alamat',
    copied: 'Alamat tersalin',
  },
  clients: {
    title: 'Asisten terhubung',
    emptyTitle: 'Belum ada yang terhubung',
    emptyMessage: 'Ikuti langkah di bawah.',
    active: 'Aktif',
    lastUsed: 'Dipakai: {{time}}',
    neverUsed: 'Belum dipakai',
  },
  revoke: {
    action: 'Cabut',
    label: 'Cabut akses {{name}}',
    title: 'Cabut akses {{name}}?',
    message: 'Aksesnya langsung berhenti. Kamu bisa menghubungkannya lagi nanti.',
    done: 'Akses {{name}} sudah dicabut',
    failed: 'Belum dicabut. {{reason}}',
  },
  guide: {
    title: 'Cara menghubungkan',
    open: 'Buka {{name}}',
    openFailed: 'Gagal membuka browser.',
    enterCode: 'Halaman Beres menampilkan kode. Ketuk Masukkan kode di sini, lalu setujui.',
    claude: {
      navigate: 'Di claude.ai, buka Customize, lalu Connectors, lalu Add custom connector.',
      paste: 'Beri nama Beres, tempel alamatnya, lalu hubungkan.',
      plans: 'Bisa di semua paket Claude.',
    },
    chatGpt: {
      navigate: 'Di chatgpt.com, buka Plugins, lalu +, lalu Add custom MCP server.',
      paste: 'Beri nama Beres, tempel alamatnya, lalu pilih OAuth.',
      plans: 'Hanya di web, dan tidak di semua paket ChatGPT.',
    },
  },
  checkIn: {
    title: 'Check-in pagi',
    plan: 'Dengan paket Claude berbayar',
    message: 'Ringkasan, satu ide, dan satu usulan di tab Hari ini, setiap pagi.',
    instruction:
      'Hubungkan Claude, lalu tempel ini di tugas terjadwal harian dan izinkan memakai Beres tanpa bertanya.',
    prompt:
      'Lakukan check-in pagiku dengan Beres. Panggil get_summary, lalu panggil submit_checkin satu kali, dalam bahasa Indonesia, berisi ringkasan singkat hariku, satu ide yang berguna, dan satu usulan untuk menjalankannya. Kalau hari ini sudah ada check-in, berhenti.',
    copy: 'Salin prompt',
    copied: 'Prompt tersalin',
  },
  code: {
    title: 'Masukkan kode',
    message:
      'Kodenya ada di halaman Beres yang terbuka saat kamu menghubungkan dari Claude atau ChatGPT.',
    label: 'Kode penghubung',
    hint: 'Delapan huruf. Jangan masukkan kode kiriman orang lain.',
    invalid: 'Kode salah atau sudah kedaluwarsa. Cek lagi halaman di browser.',
  },
  approval: {
    title: 'Setujui koneksi',
    question: 'Hubungkan {{name}} ke Beres?',
    redirectHost: 'Akses diberikan ke {{host}}',
    scopesTitle: 'Izin yang diminta',
    limits: 'Asisten tidak bisa melihat memori atau transaksimu, atau mengubah apa pun sendiri.',
    warning: 'Setujui hanya kalau kamu sendiri yang baru saja memulainya.',
    loopbackTitle: 'Aplikasi ini berjalan di komputer',
    loopbackMessage:
      'Beres tidak bisa memastikan namanya. Program apa pun di sana bisa memintanya.',
    approve: 'Setujui',
    deny: 'Tolak',
  },
  scopes: {
    summary: {
      title: 'Membaca ringkasanmu',
      message: 'Tugas, janji, tagihan, piutang, dan target yang jatuh tempo',
    },
    proposals: { title: 'Membuat usulan', message: 'Tidak ada yang berubah sebelum kamu setujui' },
  },
  outcomes: {
    approved: {
      title: '{{name}} disetujui',
      message: 'Kembali ke browser untuk menyelesaikannya.',
    },
    denied: { title: 'Permintaan ditolak', message: '{{name}} tidak mendapat akses ke datamu.' },
    expired: {
      title: 'Permintaan ini kedaluwarsa',
      message: 'Hubungkan lagi dari {{name}} untuk mendapat kode baru.',
    },
  },
  enterNewCode: 'Masukkan kode baru',
};
