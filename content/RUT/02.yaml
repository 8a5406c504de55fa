title: In the field of Boaz
story: Ruth
intro: Naomi and Ruth are back in Bethlehem with nothing to eat. It is harvest time, and the poor may pick up what the reapers drop.
talk: Boaz told his workers to drop extra grain on purpose. How could we help someone this week without making a show of it?

speeches: |
  2 Let me now | ruth | hopefully
  2 Go, my daughter | naomi
  4 May the LORD be | boaz | greeting them
  4 May the LORD bless | reapers | calling back
  5 Whose young | boaz | curious
  6 It is the | boaz-foreman
  8 Listen, my | boaz | kindly
  10 Why have I | ruth | bowing low
  11 I have been | boaz | warmly
  13 Let me find | ruth | gratefully
  14 Come here | boaz | inviting her
  15 Let her glean | boaz | giving orders
  19 Where have you | naomi | amazed
  19 The man’s name | ruth
  20 May he be | naomi | joyfully
  20 The man is | naomi
  21 Yes, he said | ruth
  22 It is good | naomi | like a mother

scenes:
  - from: 1
    title: Ruth goes gleaning
    event: true
    alt: Below Bethlehem, Ruth bends to pick up golden barley beside her basket, while Boaz asks his foreman who she is.
    picture: |
      void
      field-of-boaz
      boaz 72 middle left pointing y:80
      servant 89 middle left speaking holding:sickle y:80
      ruth 30 gleaning happy holding:wheat size:1.45 y:95 focus
      basket 66 grain size:1.4 y:96
      barley-border
  - from: 8
    title: A kind welcome
    event: true
    alt: At mealtime in the golden field, Boaz offers bread to Ruth, who kneels near the reapers’ water jars.
    picture: |
      field noon close
      sheaf 8 middle
      ruth 27 kneeling happy focus
      boaz 72 left offering happy holding:bread
      bowl 50 y:97 size:0.8
      jar 91 y:96
      pitcher 9 y:98
  - from: 17
    title: A basket full of barley
    event: true
    alt: By lamplight, Ruth shows a delighted Naomi the big basket of barley that she has gathered.
    picture: |
      house-interior night close
      ruth 20 pointing joyful
      basket 50 grain focus size:1.7
      naomi 80 left praising joyful

echoes: |
  4 May the LORD bless you
  14 eat some bread
  22 It is good

questions: |
  100 | 2-3 | What did Ruth go to the field to pick up? | Grain | Stones | Flowers | Firewood
  200 | 4 | What did Boaz say to greet his reapers? | May the LORD be with you | May the rain stay away | May your baskets be full | May your arms be strong
  300 | 16 | What did Boaz tell his young men to do for Ruth? | Leave her some from their bundles | Carry her basket back to the city | Lend her one of their donkeys | Build her a shelter from the sun
  400 | 14 | What did Boaz invite Ruth to dip her bread in? | Vinegar | Honey | Oil | Milk
  500 | 17 | How much did Ruth have to take home after her first day of gleaning? | About an ephah | About an omer | About six measures | About ten homers

quotations: |
  8 Don’t go to glean ... my maidens
  19 Where have you gleaned ... worked

puzzleWords: |
  1 Boaz | He owned the barley field
  2 Ruth | She gleaned from morning until evening
