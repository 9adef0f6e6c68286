# Banks and wallets by display name, for the suggested name of the bank account.
BCA: bca, bank central asia, klikbca, mybca, tahapan
blu: blu, bca digital, bank digital bca, bluaccount
Mandiri: mandiri, livin
BRI: bri, brimo, britama, simpedes, bank rakyat indonesia
BNI: bni, wondr, taplus, bank negara indonesia
BSI: bsi, byond, bank syariah indonesia
BTN: btn, bank tabungan negara
CIMB Niaga: cimb, octo
Permata: permatabank, permata bank, bank permata
Danamon: danamon
OCBC: ocbc
DBS: dbs, digibank
HSBC: hsbc
UOB: uob
Maybank: maybank
Panin: panin
Bank Mega: bank mega
Muamalat: muamalat
Sinarmas: sinarmas
Jenius: jenius, btpn, smbc
Jago: jago
SeaBank: seabank
Superbank: superbank
Neo Commerce: neobank, neo commerce
Allo Bank: allo bank
GoPay: gopay
OVO: ovo
DANA: akun dana, dana indonesia, espay debit indonesia
ShopeePay: shopeepay
LinkAja: linkaja
