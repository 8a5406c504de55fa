title: Five sisters and a forest
story: Sharing out the land
intro: It is Manasseh’s turn for land. Five sisters have been waiting for this day ever since Moses made them a promise.
talk: When Joseph’s family complained, Joshua told them they were strong enough to do something about it. What could you help to fix instead of grumbling?

speeches: |
  4 The LORD | daughters-of-zelophehad | politely and boldly
  14 Why have | children-of-joseph | complaining
  15 If you | joshua | challenging them
  16 The hill | children-of-joseph | worried
  17 You are | joshua | encouraging

scenes:
  - from: 1
    title: Five sisters get their share
    event: true
    alt: Zelophehad’s five daughters rejoice as Eleazar the priest hands them their inheritance.
    picture: |
      field morning wide
      mahlah 9 praising size:1.25
      hoglah 25 waving size:1.25
      milcah-daughter-of-zelophehad 39 joyful size:1.25
      tirzah 52 dancing size:1.25
      noah-daughter-of-zelophehad 67 offering joyful size:1.25 focus
      eleazar 89 vestments left offering holding:scroll size:1.25
  - from: 7
    title: Manasseh reaches the sea
    alt: Manasseh’s banner and a boundary stone stand on the seashore, where a boy waves to a boat.
    picture: |
      seashore afternoon
      boat 72 water size:0.7
      banner 16 grain size:1.1
      boy 42 waving size:1.3 focus
      boundary-stone 66 y:96
      sheaf 86 y:96
  - from: 14
    title: Go up to the forest
    event: true
    alt: Old Joshua points to the tall trees, and a man of Joseph’s family swings his axe.
    picture: |
      forest morning
      cedar 84
      man 52 striking holding:axe focus
      joshua 15 old pointing happy
      firewood 72 y:98

echoes: |
  3 no sons, but daughters
  10 the sea was his border
  15 go up to the forest

questions: |
  100 | 15 | Where did Joshua tell Joseph’s children to go and clear more land? | The forest | The desert | The beach | The swamp
  200 | 3 | What was unusual about the family of Zelophehad, whose children came to Joshua for land? | He had only daughters | He had only twins | He had seventy sons | He had giant sons
  300 | 14 | Why did Joseph’s children tell Joshua that one lot was not enough? | They had so many people | Their wells had dried up | Their soil was too salty | They had won more battles
  400 | 4 | Which priest did Zelophehad’s children come to, along with Joshua? | Eleazar | Aaron | Ithamar | Phinehas
  500 | 1 | Which firstborn of Manasseh received Gilead and Bashan because he was a man of war? | Machir | Hepher | Abiezer | Shemida

quotations: |
  4 The LORD commanded Moses ... our brothers
  16 The hill country is not enough for us

puzzleWords: |
  3 Tirzah | The last named of the five sisters
  3 Noah | One of five sisters, named like the ark builder
