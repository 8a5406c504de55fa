title: A resting place for Sarah
story: Abraham and Isaac
intro: Sarah has traveled beside Abraham all her long life. God has promised them the whole land, but they do not yet own a single field.
talk: Abraham wept for Sarah and found a special place to bury her. How does our family remember and pray for people who have died?

speeches: |
  4 I am a stranger | abraham | sadly
  6 Hear us | children-of-heth | kindly
  8 If you agree | abraham | politely
  11 No, my lord | ephron | for all to hear
  13 But if | abraham | insisting
  15 My lord | ephron | smoothly

scenes:
  - from: 1
    title: Abraham weeps
    event: true
    alt: Abraham kneels and weeps outside Sarah’s tent at dusk, beside her shawl and one small lamp.
    picture: |
      hills dusk
      tent 66 middle size:0.8
      shawl 68 color:pink
      abraham 28 mourning size:1.3 focus
      lamp 52
  - from: 7
    title: Weighing the silver
    event: true
    alt: At the city gate, Abraham weighs silver on big scales for Ephron while two elders watch.
    picture: |
      city-gate
      elder 30 back y:68
      elder 70 back left y:68
      abraham 13 offering holding:coins
      scales 51 size:2.2 y:94 focus
      coins 36 y:99 size:1.3
      money-bag 68 y:99
      ephron 88 left speaking happy
  - from: 17
    title: The cave of Machpelah
    event: true
    alt: Abraham prays before a quiet cave closed with a round stone, in a field of trees and flowers.
    picture: |
      orchard sunset
      tomb 62 middle sealed size:0.9 focus
      abraham 18 praying sad
      wildflowers 50
      wildflowers 80

echoes: |
  6 a prince of God
  11 I give you the field
  17 all the trees

questions: |
  100 | 2 | What did Abraham do when Sarah died? | He wept for her | He ran away | He built a ship | He hid in a tree
  200 | 19 | In what kind of place did Abraham bury Sarah? | A cave | A pyramid | A palace | A tower
  300 | 16-17 | From whom did Abraham buy the field of Machpelah? | Ephron | Abimelech | Laban | Eliezer
  400 | 16 | How many shekels of silver did Abraham pay for the field of Machpelah? | Four hundred | One hundred | One thousand | Thirty
  500 | 1 | How many years did Sarah live? | One hundred twenty-seven | One hundred ten | One hundred forty-seven | One hundred seventy-five

quotations: |
  4 I am a stranger and a foreigner living with you
  11 I give you the field ... that is in it

puzzleWords: |
  16 Ephron | He sold Abraham a field with a cave
