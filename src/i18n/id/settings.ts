import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Pengaturan',
  signedIn: 'Sudah masuk',
  preferences: 'Preferensi',
  summaryTime: 'Ringkasan pagi',
  summaryTimeValue: 'Setiap hari pukul {{time}}',
  language: 'Bahasa',
  languages: { system: 'Ikuti ponsel', en: 'English', id: 'Bahasa Indonesia' },
  assistant: 'Asisten',
  ai: 'AI kamu',
  aiModes: { builtin: 'Bawaan', ownKey: 'Kunci sendiri', connector: 'Asisten terhubung' },
  links: {
    memory: { title: 'Memori', subtitle: 'Orang dan benda' },
    routines: { title: 'Rutinitas', subtitle: 'Tugas terjadwal' },
    proposals: { title: 'Usulan', subtitle: 'Untuk kamu setujui' },
    connections: { title: 'Koneksi', subtitle: 'Claude dan ChatGPT' },
  },
  data: 'Datamu',
  export: { title: 'Ekspor data', subtitle: 'Semua, dalam file JSON', pending: 'Menyiapkan…' },
  account: 'Akun',
  deletion: {
    title: 'Hapus akun',
    warning: 'Ini tidak bisa dibatalkan.',
    records: 'Semua chat, daftar, target, dan keuangan dihapus',
    devices: 'Semua perangkat keluar dari akun',
    clients: 'Asisten terhubung dan kunci AI dicabut',
    exportFirst: 'Ekspor datamu dulu',
    confirm: 'Ketik {{word}} untuk konfirmasi',
    submit: 'Hapus akun saya',
  },
  privacy: {
    title: 'Privasi',
    subtitle: 'Tanpa iklan dan pelacak',
    promise: 'Tanpa iklan. Tanpa pelacak. Datamu tidak pernah kami jual.',
    stored: {
      title: 'Yang kami simpan',
      body: 'Email, zona waktu, bahasa, dan pengaturanmu, serta semua yang kamu ketik atau impor. Data disimpan di server kami agar perangkatmu tersinkron, dan di ponselmu agar bisa dipakai offline. Emailmu diteruskan ke penyedia email kami hanya untuk mengirim kode masuk.',
    },
    encrypted: {
      title: 'Yang dienkripsi',
      body: 'Teks, nominal, email, nama file, dan kunci AI kamu dienkripsi saat dikirim dan di server kami, dengan kunci khusus akunmu. Salinan di ponselmu juga dienkripsi. Tanggal, jenis, dan status (misalnya belum atau sudah selesai) tidak dienkripsi di server. Server bisa membuka datamu untuk membaca pesan dan membuat ringkasan, jadi ini bukan enkripsi end-to-end. Notifikasi ponselmu menyimpan teks pengingat yang akan datang.',
    },
    ai: {
      title: 'Yang dikirim ke penyedia AI',
      body: 'Dengan model bawaan, tidak ada: model ini berjalan di server kami. Dengan kunci sendiri, setiap pesanmu, waktu dan zona waktunya, serta memori yang disebut di dalamnya dikirim ke penyedia pilihanmu, sesuai ketentuan mereka.',
    },
    connector: {
      title: 'Yang dilihat asisten terhubung',
      body: 'Ringkasan hari ini: tugas, janji, tagihan, piutang, dan tenggat target yang jatuh tempo. Asisten tidak pernah melihat chat, memori, atau transaksimu, dan tidak mengubah apa pun sebelum kamu setujui.',
    },
    statements: {
      title: 'Mutasi rekening',
      body: 'Kata sandi file mutasi tidak pernah kami simpan. Isi file disimpan terenkripsi selama kamu meninjaunya. Setelah itu, yang tersisa hanya transaksi yang kamu impor serta nama dan ringkasan filenya.',
    },
    deletion: {
      title: 'Penghapusan',
      body: 'Catatan yang kamu hapus dimusnahkan setelah 30 hari. Menghapus akun langsung memusnahkan kuncinya, dan tidak ada cadangan yang disimpan lebih dari 30 hari.',
    },
  },
};
