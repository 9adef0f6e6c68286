# Each canonical term with the phrases that mean it. relations.json, which the app also reads,
# has the words for a person's relation to the user.
ibu: bu
bapak: pak
teman: teman, temen, friend
ulang tahun: ulang tahun, ultah, birthday, bday
alergi: alergi, allergy, allergic, allergies
alamat: alamat, address
nomor: nomor, nomer, no, number
nama: nama, name
plat: plat, pelat, nopol, plate
sandi: sandi, password, pw
ukuran: ukuran, size
sepatu: sepatu, shoe
paspor: paspor, passport
rekening: rekening, rek, norek
mobil: mobil, car
motor: motor, motorbike, motorcycle
rumah: rumah, house, home
kantor: kantor, office
sekolah: sekolah, school
dokter gigi: dokter gigi, dentist, drg
dokter: dokter, dr, doctor
obat: obat, medicine, meds
rapat: rapat, meeting
laporan: laporan, report
telepon: telepon, telpon, telp, nelpon, call
hp: hp, handphone, ponsel, phone
listrik: listrik, pln, electricity, electric
air: air, pdam, water
internet: internet, wifi, wi fi
kos: kos, kost, kosan
sewa: sewa, rent
asuransi: asuransi, insurance
cicilan: cicilan, angsuran, installment
kartu kredit: kartu kredit, credit card, cc
pajak: pajak, tax
servis: servis, service
tagihan: tagihan, bill
tugas: tugas, task
tabungan: tabungan, nabung, saving
janji: janji, appointment
utang: utang, hutang, piutang, debt
bayar: bayar, pay, paid
beli: beli, buy, bought
liburan: liburan, holiday, vacation
umroh: umroh, umrah
darurat: darurat, emergency
nikah: nikah, pernikahan, wedding
susu: susu, milk
telur: telur, telor, egg
kopi: kopi, coffee
bensin: bensin, fuel, petrol
parkir: parkir, parking
