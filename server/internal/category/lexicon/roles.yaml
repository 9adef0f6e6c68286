# Words that describe how money moved. None of them but a wallet is part of a merchant key.
wallet: >
  gopay, go pay, ovo, dana, shopeepay, shopee pay, airpay, linkaja, link aja, isaku, i saku, sakuku, astrapay, doku,
  flazz, e money, emoney, brizzi, tapcash, e wallet, ewallet, wallet, dompet digital, uang elektronik
topUp: top up, topup, isi saldo, isi ulang saldo, tambah saldo, pengisian saldo, reload
refund: refund, reversal, pengembalian, pengembalian dana, koreksi, pembatalan, retur
payment: pembayaran, bayar, byr, payment, pymt, paid, autopay, pelunasan
purchase: qris, qr, pembelian, beli, belanja, purchase, bought, pos, edc, pakai, pake, dengan, with, using
channel: >
  transfer, transfer dana, kirim dana, trsf, trf, tfr, kirim, transaksi, transaction, trx, txn, debit, debet, kredit,
  credit, kartu, card, db, cr, dr, tgl, tanggal, e banking, m banking, mbanking, ibanking, internet banking, mobile banking,
  bi fast, bifast, bif, rtgs, skn, llg, switching, ftscy, ftfva, ftqrs, va, virtual account, briva, vap, e commerce,
  online, otomatis, autodebet, masuk, keluar, incoming, outgoing, ke, dari, di, untuk, buat, via, to, from, at, for, id,
  idn, ref, no, rp, idr, pt, cv, tbk, www, custo, customer, bank, bank lain, bca, mybca, bri, brimo, bni, wondr, mandiri,
  livin, bsi, btn, cimb, cimb niaga, danamon, ocbc, jenius, seabank
city: >
  jakarta, jakarta selatan, jakarta barat, jakarta timur, jakarta utara, jakarta pusat, jakarta slt, jkt, jaksel, bogor,
  depok, tangerang, tangerang selatan, bekasi, bandung, semarang, yogyakarta, sleman, solo, surabaya, sidoarjo, malang,
  denpasar, badung, medan, palembang, pekanbaru, batam, makassar, balikpapan, singapore, singapore sg
