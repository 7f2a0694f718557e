import { readTexts } from './testing';

/** Made-up rows in each layout: the file, the answers that it needs, and what comes of each row. */
const LAYOUTS = {
  'Money Forward': [
    `"計算対象","日付","内容","金額（円）","保有金融機関","大項目","中項目","メモ","振替","ID"
"1","2026/03/02","八百屋","-1280","財布","食費","食料品","","0","aaaaaaaaaaaaaaaaaaa1"
"1","2026/03/02","八百屋","-1280","財布","食費","食料品","","0","aaaaaaaaaaaaaaaaaaa1"
"0","2026/03/03","ATM","-10000","銀行","現金・カード","ATM","","1","aaaaaaaaaaaaaaaaaaa2"
"0","2026/03/04","立替","-3000","財布","その他","","","0","aaaaaaaaaaaaaaaaaaa3"
"1","2026/03/25","会社","250000","銀行","収入","給与","","0","aaaaaaaaaaaaaaaaaaa4"`,
    {},
    [
      '2026-03-02 1280 JPY 八百屋',
      'imported',
      'transfer',
      'excluded',
      'moneyIn',
    ],
  ],
  Zaim: [
    `日付,方法,カテゴリ,カテゴリの内訳,支払元,入金先,品目,メモ,お店,通貨,収入,支出,振替,残高調整,通貨変換前の金額,集計の設定
2026-03-02,payment,食費,食料品,財布,-,りんご,-,八百屋,JPY,0,300,0,0,300,常に含める
2026-03-02,payment,食費,食料品,財布,-,割引,-,八百屋,JPY,0,-30,0,0,-30,常に含める
2026-03-03,transfer,-,-,銀行,財布,-,-,-,JPY,0,0,5000,0,5000,常に含める
2026-03-04,balance,-,-,-,財布,-,-,-,JPY,0,0,0,120,120,常に含める
2026-03-05,payment,その他,-,財布,-,-,-,-,JPY,0,900,0,0,900,集計に含めない
2026-03-25,income,給与,-,-,銀行,-,-,-,JPY,9000,0,0,0,9000,常に含める`,
    {},
    [
      '2026-03-02 300 JPY 八百屋 · りんご',
      'moneyIn',
      'transfer',
      'excluded',
      'excluded',
      'moneyIn',
    ],
  ],
  'a Japanese bank': [
    `日付,摘要,摘要内容,支払い金額,預かり金額,差引残高,メモ,未資金化区分,入払区分
2026/3/2,口座振替,デンキ,"8,100",,"91,900",,,振替支払い
2026/3/5,振込,カイシヤ,,"5,000","96,900",,,振替入金`,
    { currency: 'JPY' },
    ['2026-03-02 8100 JPY デンキ', 'moneyIn'],
  ],
  'a Japanese bank with no years': [
    `"番号","明細区分","取扱日付","起算日","お支払金額","お預り金額","取引区分","残高","摘要"
"001","","12月28日","","\\1,200","","出金","\\8,800","ｶﾞｽ"
"002","","1月4日","","\\300","","振替","\\8,500","ｽｲﾄﾞｳ"`,
    { year: 2026 },
    ['2025-12-28 1200 JPY ｶﾞｽ', '2026-01-04 300 JPY ｽｲﾄﾞｳ'],
  ],
  'View card': [
    `会員番号,****-****-****-0000
対象カード,見本カード
お支払日,2026年04月06日
今回お支払金額,"2,500"

ご利用年月日,ご利用箇所,ご利用額,払戻額,ご請求額（うち手数料・利息）,支払区分（回数）,今回回数,今回ご請求額・弁済金（うち手数料・利息）,現地通貨額,通貨略称,換算レート
****-****-****-0000 見本 花子
2026/02/10,駅の売店,"3,000",,"3,000",１回払,,"3,000",,   ,
2026/02/12,駅の売店,,500,-500,１回払,,-500,,   ,`,
    { currency: 'JPY' },
    ['notACost', '2026-02-10 3000 JPY 駅の売店', 'moneyIn'],
  ],
  'a Japanese card with no header': [
    `見本 花子 様,0000-0000-0000-0***,見本カード
2026/3/2,本屋,980,1,1,980,
2026/3/9,電器店,24000,2,1,12000,
,,,,,12980,`,
    { currency: 'JPY' },
    ['2026-03-02 980 JPY 本屋', '2026-03-09 24000 JPY 電器店', 'notACost'],
  ],
  'Rakuten card': [
    `\ufeff"利用日","利用店名・商品名","利用者","支払方法","利用金額","支払手数料","支払総額","4月支払金額","5月繰越残高","新規サイン"
"2026/03/02","本屋","本人","1回払い","980","0","980","980","0","*"
"","現地利用額 6.50 変換レート 150.7円","","","","","","","",""`,
    { currency: 'JPY' },
    ['2026-03-02 980 JPY 本屋', 'notACost'],
  ],
  'Splitwise, translated': [
    `Ausgaben der Gruppe

Datum,Beschreibung,Kategorie,Kosten,Währung,Ada,Ben,Cleo

2026-03-02,Pizza,Allgemein,30.00,EUR,20.00,-10.00,-10.00
2026-03-03,Ben zahlte Ada,Zahlung,10.00,EUR,-10.00,10.00,0.00

2026-03-31,Gesamtbilanz, , ,EUR,10.00,0.00,-10.00`,
    { me: 'Ben' },
    ['2026-03-02 3000 EUR Pizza', 'transfer', 'notACost'],
  ],
  'Splitwise in a language with no header words, saved by a spreadsheet': [
    `Fecha;Descripción;Categoría;Coste;Moneda;Ada;Ben
14/03/2026;Piso;General;3.000,00;EUR;1.500,00;-1.500,00
15/03/2026;Pan;General;3,00;EUR;1,50;-1,50
16/03/2026;Sal;General;3,00;EUR;#REF!;-1,50`,
    { me: 'Ben' },
    ['2026-03-14 300000 EUR Piso', '2026-03-15 300 EUR Pan', 'unreadable'],
  ],
  Monefy: [
    `date,account,category,amount,currency,converted amount,currency,description
13/03/2026,Cash,Car,"-1,200",EUR,"-1,300",USD,Tyres
13/03/2026,Cash,To 'Card',-50,EUR,-54,USD,
14/03/2026,Cash,Savings,"2,000",EUR,"2,160",USD,`,
    {},
    ['2026-03-13 120000 EUR Tyres', 'transfer', 'moneyIn'],
  ],
  YNAB: [
    `"Account"	"Flag"	"Date"	"Payee"	"Category"	"Memo"	"Outflow"	"Inflow"	"Cleared"
"Giro"	""	"02.03.2026"	"Bäcker"	"Food"	""	4,20€	0,00€	"Uncleared"
"Giro"	""	"03.03.2026"	"Transfer : Bar"	""	""	50,00€	0,00€	"Cleared"`,
    {},
    ['2026-03-02 420 EUR Bäcker', 'transfer'],
  ],
  Mint: [
    `"Date","Description","Original Description","Amount","Transaction Type","Category","Account Name","Labels","Notes"
"3/14/2026","Salt &amp; Pepper","SALT PEPPER 12","18.40","debit","Restaurants","Visa","",""
"3/15/2026","Card","CARD","300.00","debit","Credit Card Payment","Checking","",""
"3/16/2026","Savings","SAV","90.00","debit","Transfer","Checking","",""
"3/17/2026","Work","WORK","900.00","credit","Paycheck","Checking","",""`,
    { currency: 'USD' },
    ['2026-03-14 1840 USD Salt & Pepper', 'transfer', 'transfer', 'moneyIn'],
  ],
  Cashew: [
    `account,amount,currency,title,note,date,income,type,category name,subcategory name,color,icon,emoji,budget,objective
Bank,-12.299999999999999,USD,Lunch,,2026-03-02 12:01:07.000,false,null,Dining,,0xff78909c,cutlery.png,,,
Bank,-40.0,USD,Out,"Moved
Bank → Cash",2026-03-03 09:00:00.000,false,null,Corrección de saldo,,0xff607d8b,charts.png,,,
Cash,40.0,USD,In,,2026-03-03 09:00:01.000,true,null,Corrección de saldo,,0xff607d8b,charts.png,,,
Bank,500.0,USD,Pay,,2026-03-04 09:00:00.000,true,null,Income,,0xff9575cd,coin.png,,,`,
    {},
    ['2026-03-02 1230 USD Lunch', 'transfer', 'transfer', 'moneyIn'],
  ],
  Ivy: [
    `Date,Title,Category,Account,Amount,Currency,Type,Transfer Amount,Transfer Currency,To Account,Receive Amount,Receive Currency,Description,Due Date,ID
2026-03-02T08:15:00,Bus,Transport,Cash,"1,002.50",EUR,EXPENSE,,,,,,,,11111111-1111-4111-8111-111111111111
2026-03-03T08:15:00,Pay,,Bank,900.00,EUR,INCOME,,,,,,,,21111111-1111-4111-8111-111111111111
2026-03-04T08:15:00,ATM,,Bank,50.00,EUR,TRANSFER,50.00,EUR,Cash,50.00,EUR,,,31111111-1111-4111-8111-111111111111
,Rent,Home,Bank,700.00,EUR,EXPENSE,,,,,,,2026-04-01T12:00:00,41111111-1111-4111-8111-111111111111`,
    {},
    ['2026-03-02 100250 EUR Bus', 'moneyIn', 'transfer', 'notACost'],
  ],
  'Chase card': [
    `Transaction Date,Post Date,Description,Category,Type,Amount,Memo
03/12/2026,03/13/2026,BOOKS,Shopping,Sale,-20.00,
03/10/2026,03/11/2026,BOOKS,Shopping,Return,5.00,
03/09/2026,03/09/2026,ONLINE,,Payment,80.00,`,
    { currency: 'USD' },
    ['2026-03-12 2000 USD BOOKS', 'moneyIn', 'moneyIn'],
  ],
  'Capital One': [
    `Transaction Date,Posted Date,Card No.,Description,Category,Debit,Credit
2026-03-02,2026-03-04,0000,BOOKS,Merchandise,20.00,
2026-03-05,2026-03-05,0000,PYMT,Payment/Credit,,80.00`,
    { currency: 'USD' },
    ['2026-03-02 2000 USD BOOKS', 'moneyIn'],
  ],
  Amex: [
    `Date,Description,Amount
03/14/2026,BOOKS,20.00
03/15/2026,ONLINE PAYMENT - THANK YOU,-80.00`,
    { currency: 'USD' },
    ['2026-03-14 2000 USD BOOKS', 'moneyIn'],
  ],
  'Amex in German': [
    `Datum,Beschreibung,Karteninhaber,Konto #,Betrag
14/03/2026,BUCHLADEN,A MUSTER,-00000,"1020,50"
15/03/2026,BUCHLADEN,A MUSTER,-00000,"-5,00"`,
    { currency: 'EUR' },
    ['2026-03-14 102050 EUR BUCHLADEN', 'moneyIn'],
  ],
  Lloyds: [
    `Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance,
02/03/2026,DEB,'00-00-00,12345678,BAKERY,2.8,,97.20
01/03/2026,BGC,'00-00-00,12345678,WORK,,100,100.00`,
    { currency: 'GBP', order: 'dmy' },
    ['2026-03-02 280 GBP BAKERY', 'moneyIn'],
  ],
  Monzo: [
    `Transaction ID,Date,Time,Type,Name,Emoji,Category,Amount,Currency,Local amount,Local currency,Notes and #tags,Address,Receipt,Description,Category split,Money Out,Money In
tx_0000000000000001,14/03/2026,08:00:00,Card payment,Bakery,🥐,Eating out,-8.60,GBP,-10.00,EUR,,,,BAKERY 12,,-8.60,
tx_0000000000000002,15/03/2026,08:00:00,Pot transfer,Rainy day,,Savings,-20.00,GBP,-20.00,GBP,,,,,,-20.00,
tx_0000000000000003,16/03/2026,08:00:00,Faster payment,Work,,Income,90.00,GBP,90.00,GBP,,,,,,,90.00`,
    {},
    ['2026-03-14 860 GBP Bakery', 'transfer', 'moneyIn'],
  ],
  Revolut: [
    `Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
TRANSFER,Current,2026-03-02 23:50:00,2026-03-03 08:00:00,To Ben,-15.00,0.30,EUR,COMPLETED,84.70
CARD_PAYMENT,Current,2026-03-04 10:00:00,,Kiosk,-2.00,0.00,EUR,REVERTED,
TOPUP,Current,2026-03-05 10:00:00,2026-03-05 10:00:00,Top-up,50.00,0.00,EUR,COMPLETED,134.70`,
    {},
    ['2026-03-02 1530 EUR To Ben', 'pending', 'moneyIn'],
  ],
  Wise: [
    `"TransferWise ID",Date,"Date Time",Amount,Currency,Description,"Payment Reference","Running Balance","Payee Name",Merchant,"Total fees"
TRANSFER-100000001,14-03-2026,"14-03-2026 10:00:00.000",-99.00,EUR,"Sent money to Ben",,1.00,Ben,,1.00
TRANSFER-100000001,14-03-2026,"14-03-2026 10:00:00.000",-1.00,EUR,"Charges",,0.00,,,0`,
    {},
    ['2026-03-14 9900 EUR Sent money to Ben', '2026-03-14 100 EUR Charges'],
  ],
  'DKB giro': [
    `"Girokonto";"DE00000000000000000000"
""
"Kontostand vom 05.03.2026:";"10,00 EUR"
"Buchungsdatum";"Wertstellung";"Status";"Zahlungspflichtige*r";"Zahlungsempfänger*in";"Verwendungszweck";"Umsatztyp";"Betrag (€)"
"05.03.26";"";"Vorgemerkt";"Ich";"Kiosk";"";"Ausgang";"-2"
"02.03.26";"03.03.26";"Gebucht";"Ich";"Vermieter";"Miete";"Ausgang";"-1.050"`,
    {},
    ['pending', '2026-03-02 105000 EUR Vermieter · Miete'],
  ],
  'DKB Visa': [
    `"Kreditkarte:";"0000********0000";

"Von:";"01.03.2026";
"Saldo:";"-12.5 EUR";

"Umsatz abgerechnet und nicht im Saldo enthalten";"Wertstellung";"Belegdatum";"Beschreibung";"Betrag (EUR)";"Ursprünglicher Betrag";
"Ja";"04.03.2026";"02.03.2026";"CAFÉ";"-12,50";"-14,00 USD";
"Ja";"05.03.2026";"05.03.2026";"Ausgleich";"40,00";"";`,
    {},
    ['2026-03-02 1250 EUR CAFÉ', 'moneyIn'],
  ],
  'a French bank with no header': [
    `10000000001;14/03/2026;CHEQUE;0000012;-10,00;
10000000001;15/03/2026;CARTE BOULANGERIE;0000013;-1 204,50;
10000000001;16/03/2026;VIR RECU;0000014;80,00;`,
    { currency: 'EUR' },
    [
      '2026-03-14 1000 EUR CHEQUE',
      '2026-03-15 120450 EUR CARTE BOULANGERIE',
      'moneyIn',
    ],
  ],
  'a French bank with debits and credits': [
    `Date;Date de valeur;Libellé;Débit euros;Crédit euros
14 mars 2026;15 mars 2026;BOULANGERIE;-4,10;
1 févr. 2026;1 févr. 2026;VIR;;+80,00`,
    {},
    ['2026-03-14 410 EUR BOULANGERIE', 'moneyIn'],
  ],
  'ING Netherlands': [
    `"Datum";"Naam / Omschrijving";"Rekening";"Tegenrekening";"Code";"Af Bij";"Bedrag (EUR)";"Mutatiesoort";"Mededelingen"
"20260302";"Bakker";"NL00INGB0000000000";"";"BA";"Af";"4,20";"Betaalautomaat";""
"20260303";"Werk";"NL00INGB0000000000";"";"OV";"Bij";"900,00";"Overschrijving";""`,
    {},
    ['2026-03-02 420 EUR Bakker', 'moneyIn'],
  ],
  'out and in with no header': [
    `03/14/2026,BAKERY,4.20,,95.80
03/15/2026,WORK,,50.00,145.80`,
    { currency: 'CAD' },
    ['2026-03-14 420 CAD BAKERY', 'moneyIn'],
  ],
  'zeros for no money, with no header': [
    `03/14/2026,0,Deposit,0,50.00,50.00
03/15/2026,101,Bakery,4.20,0,45.80`,
    { currency: 'USD' },
    ['moneyIn', '2026-03-15 420 USD Bakery'],
  ],
  'marked amounts with no header': [
    `20260302,Bakker op de hoek,Af,"4,20"
20260303,Werk,Bij,"900,00"`,
    { currency: 'EUR' },
    ['2026-03-02 420 EUR Bakker op de hoek', 'moneyIn'],
  ],
  'a header that only sounds like the date': [
    `When,Note,Amount (total),Fees year to date
2026-03-02T13:00:00,Lunch,- $8.00,`,
    { currency: 'USD' },
    ['2026-03-02 800 USD Lunch'],
  ],
  'two accounts, each under a header of its own': [
    `Buchungstag;Vorgang;Buchungstext;Umsatz in EUR
20.03.2026;Lastschrift;Telefon;-39,95
Buchungstag;Umsatztag;Vorgang;Referenz;Buchungstext;Umsatz in EUR
19.03.2026;17.03.2026;Visa;123;Bücher;-25,00`,
    {},
    ['2026-03-20 3995 EUR Telefon', '2026-03-19 2500 EUR Bücher'],
  ],
  'one letter for in and out': [
    `Buchungstag;Empfänger;Kundenreferenz;Währung;Umsatz;
20.03.2026;Markt;;EUR;23,45;S
15.03.2026;Werk;;EUR;2.500,00;H
01.03.2026;;Anfangssaldo;EUR;100,00;S`,
    {},
    ['2026-03-20 2345 EUR Markt', 'moneyIn', 'notACost'],
  ],
  'a Japanese card with wide digits': [
    `2026/03/02,本屋,540,１,１,540,
2026/03/14,電器店,12800,１,１,12800,`,
    { currency: 'JPY' },
    ['2026-03-02 540 JPY 本屋', '2026-03-14 12800 JPY 電器店'],
  ],
  PayPay: [
    `取引日,出金金額（円）,入金金額（円）,海外出金金額,通貨,取引先
2026/03/20 12:01:11,"1,280",-,-,-,食堂
2026/03/10 09:00:00,"1,100",-,"10,000",KRW,売店`,
    {},
    ['2026-03-20 1280 JPY 食堂', '2026-03-10 1100 JPY 売店'],
  ],
  'a card that also gives the price abroad': [
    `Date,Description,Amount,Foreign amount,Currency
2026-03-02,Museum,-8.60,-10.00,EUR
2026-03-09,Bakery,-2.00,,`,
    { currency: 'GBP' },
    ['2026-03-02 860 GBP Museum', '2026-03-09 200 GBP Bakery'],
  ],
  'a sheet that names only foreign currencies': [
    `Date,Description,Amount,Currency
2026-03-02,Museum,10.00,EUR
2026-03-09,Bakery,2.00,`,
    { currency: 'GBP' },
    ['2026-03-02 1000 EUR Museum', '2026-03-09 200 GBP Bakery'],
  ],
  Sparkasse: [
    `Buchungstag;Buchungstext;Verwendungszweck;Beguenstigter/Zahlungspflichtiger;Betrag;Waehrung
18.03.26;LASTSCHRIFT;Strom;Stadtwerke;-89,00;EUR`,
    {},
    ['2026-03-18 8900 EUR Stadtwerke · Strom'],
  ],
  'Chase checking': [
    `Details,Posting Date,Description,Amount,Type,Balance
DEBIT,03/20/2026,GROCER,-23.45,DEBIT_CARD,76.55
DEBIT,03/10/2026,To savings,-200.00,ACCT_XFER,100.00`,
    { currency: 'USD' },
    ['2026-03-20 2345 USD GROCER', 'transfer'],
  ],
  "Wise's history": [
    `Status,Direction,Created on,Source fee amount,Source amount (after fees),Source currency,Target name
COMPLETED,OUT,2026-03-02 10:00:00,0.10,12.50,EUR,Diner
COMPLETED,IN,2026-03-15 10:00:00,0.00,90.00,EUR,Me`,
    {},
    ['2026-03-02 1260 EUR Diner', 'moneyIn'],
  ],
  'income before expenses': [
    `Date,Income amount,Expense amount,Currency,Description
2026-03-02,0,12.50,EUR,Noodles
2026-03-15,90.00,0,EUR,Work`,
    {},
    ['2026-03-02 1250 EUR Noodles', 'moneyIn'],
  ],
  PayPal: [
    `Date,Name,Type,Status,Currency,Gross,Fee,Balance Impact
03/14/2026,Music,General Authorization,Completed,USD,-9.99,0.00,Memo
03/14/2026,Music,Express Checkout Payment,Completed,USD,-9.99,0.00,Debit
03/16/2026,,General Withdrawal,Completed,USD,-50.00,0.00,Debit`,
    {},
    ['pending', '2026-03-14 999 USD Music', 'transfer'],
  ],
  Spendee: [
    `Date,Wallet,Type,Category name,Amount,Currency,Note
2026-03-02T10:00:00+00:00,Cash,Expense,Food,-4.20000000,EUR,Bread
2026-03-10T10:00:00+00:00,Cash,Outgoing Transfer,,-200.00000000,EUR,`,
    {},
    ['2026-03-02 420 EUR Bread', 'transfer'],
  ],
  Actual: [
    `Account,Date,Payee,Notes,Category,Amount,Split_Amount,Cleared
Checking,2026-03-10,Savings,,,-200,0,Cleared
Savings,2026-03-10,Checking,,,200,0,Cleared
Checking,2026-03-10,Garage,,,-200,0,Not cleared`,
    { currency: 'USD' },
    ['transfer', 'transfer', '2026-03-10 20000 USD Garage'],
  ],
  'Firefly III': [
    `journal_id,created_at,type,currency_code,amount,description,date,source_type,destination_type
1,2026-04-01T09:00:00+02:00,Withdrawal,EUR,-4.20,Bread,2026-03-02T00:00:00+01:00,Asset account,Cash account
2,2026-04-01T09:00:00+02:00,Deposit,EUR,900.00,Work,2026-03-03T00:00:00+01:00,Revenue account,Asset account
3,2026-04-01T09:00:00+02:00,Transfer,EUR,50.00,Put by,2026-03-04T00:00:00+01:00,Asset account,Asset account
4,2026-04-01T09:00:00+02:00,Opening balance,EUR,-70.00,Visa,2026-03-01T00:00:00+01:00,Asset account,Initial balance account`,
    {},
    ['2026-03-02 420 EUR Bread', 'moneyIn', 'transfer', 'excluded'],
  ],
  'an older Firefly III, where every amount is negative': [
    `type,amount,currency_code,description,date,source_type,destination_type
Withdrawal,-4.200000000000,EUR,Bread,2026-03-02T00:00:00+01:00,Asset account,Cash account
Deposit,-900.000000000000,EUR,Work,2026-03-03T00:00:00+01:00,Revenue account,Asset account
Deposit,-30.000000000000,EUR,Gift,2026-03-03T00:00:00+01:00,Revenue account,Asset account
Transfer,-50.000000000000,EUR,Put by,2026-03-04T00:00:00+01:00,Asset account,Asset account
Reconciliation,-1.000000000000,EUR,March,2026-03-31T00:00:00+02:00,Asset account,Reconciliation account
Liability credit,-800.000000000000,EUR,Loan,2026-03-31T00:00:00+02:00,Liability credit account,Loan`,
    {},
    [
      '2026-03-02 420 EUR Bread',
      'moneyIn',
      'moneyIn',
      'transfer',
      'excluded',
      'excluded',
    ],
  ],
  'Money Manager in Japanese': [
    `日付,資産,分類,小分類,内容,JPY,収入/支出,メモ,金額,通貨,資産
2026/03/02 12:00:00,現金,食費,,食堂,800,支出,,800,JPY,800
2026/03/03 12:00:00,銀行,現金,,,5000,引き出し,,5000,JPY,5000
2026/03/04 12:00:00,銀行,カード,,,7000,振替,,7000,JPY,7000
2026/03/25 12:00:00,銀行,給料,,会社,9000,収入,,9000,JPY,9000`,
    {},
    ['2026-03-02 800 JPY 食堂', 'transfer', 'transfer', 'moneyIn'],
  ],
  'Money Manager, where only a refund has a minus': [
    `Period,Accounts,Category,Note,EUR,Income/Expense,Amount,Currency
2026-03-02,Cash,Apparel,Shoes,60,Exp.,60,EUR
2026-03-03,Cash,Apparel,Shoes,-20,Exp.,-20,EUR
2026-03-04,Bank,Cash,,50,Transfer-Out,50,EUR
2026-03-05,Cash,Modified Bal.,,3,Expense Balance,3,EUR
2026-03-25,Bank,Bonus,Work,900,Income,900,EUR`,
    {},
    ['2026-03-02 6000 EUR Shoes', 'moneyIn', 'transfer', 'excluded', 'moneyIn'],
  ],
  'a sheet that dates only the first row of each day': [
    `Date,Shop,Category,Amount
2026-03-02,"Baker
and son",Food,4.20
,Bus,Travel,2.00
,,Food,1.00
,Day total,,7.20
2026-03-03,Total,Car,50.00
"""",Kiosk,Food,3.00

,,Food,8.20
,,Travel,2.00`,
    { currency: 'EUR' },
    [
      '2026-03-02 420 EUR Baker and son',
      '2026-03-02 200 EUR Bus',
      '2026-03-02 100 EUR',
      'notACost',
      '2026-03-03 5000 EUR Total',
      '2026-03-03 300 EUR Kiosk',
      'notACost',
      'notACost',
    ],
  ],
  'such a sheet in Japanese, with no years': [
    `日付,区分,内容,金額
12月31日,支出,そば,900
,支出,時計,3000
〃,振替,貯金,5000
1月2日,収入,お年玉,1000
,支出,本屋,700
,,1月合計,700
,,予算,30000`,
    { currency: 'JPY', year: 2026 },
    [
      '2025-12-31 900 JPY そば',
      '2025-12-31 3000 JPY 時計',
      'transfer',
      'moneyIn',
      '2026-01-02 700 JPY 本屋',
      'notACost',
      'notACost',
    ],
  ],
  'a header in another language': [
    `Fecha;Concepto;Importe;Disponible
14/03/2026;Panadería;-4,20 €;95,80 €
15/03/2026;Nómina;50,00 €;145,80 €`,
    {},
    ['2026-03-14 420 EUR Panadería', 'moneyIn'],
  ],
};

test.each(Object.entries(LAYOUTS))(
  'reads %s, asking only what it cannot tell',
  (_, [text, answers, rows]) => {
    const read = readTexts(text, answers);
    expect(read.rows).toEqual(rows);
    expect(read.questions.sort()).toEqual(Object.keys(answers).sort());
  },
);
