title: A son for Naomi
story: Ruth
intro: Boaz has promised to care for Ruth, but a closer relative has the first right. Boaz goes to the city gate to settle it.
talk: Naomi once said that she had come home empty. What filled her life again, and whom did God use to do it?

speeches: |
  1 Come over here | boaz | calling out
  2 Sit down here | boaz
  3 Naomi, who | boaz | getting down to business
  4 I will redeem | near-kinsman | readily
  5 On the day | boaz
  6 I can’t redeem | near-kinsman | changing his mind
  8 Buy it for | near-kinsman | taking off his sandal
  9 You are witnesses | boaz | for all to hear
  11 We are witnesses | people-at-bethlehem-gate | blessing him
  14 Blessed be | women-of-bethlehem | joyfully
  17 A son is born | women-of-bethlehem | celebrating

scenes:
  - from: 1
    title: The sandal at the gate
    event: true
    alt: At the city gate, the kinsman hands his sandal to Boaz while ten elders watch.
    picture: |
      city-gate
      crowd 50 back elders ten size:1.05 y:63
      kinsman 18 offering happy size:1.15 y:98
      sandal 47 flying y:67 size:2.3 rotate:80 focus
      boaz 80 left offering joyful size:1.15 y:98
  - from: 11
    title: A baby named Obed
    event: true
    alt: Naomi beams as she holds baby Obed, with Ruth and Boaz on either side.
    picture: |
      street morning close
      naomi 48 cradling joyful focus
      ruth 18 happy
      boaz 81 left joyful
      glow 50
      barley-border
  - from: 18
    title: The family of a king
    alt: Old Boaz, Obed and Jesse stand in a row, and last comes young David with his harp, under a shining crown.
    picture: |
      pasture sunset medium
      david 78 youth happy holding:harp focus
      boaz 13 old happy holding:staff
      obed 34 adult happy
      jesse 55 adult happy
      crown 78 flying y:36 size:1.2
      light-beam 78

echoes: |
  2 Sit down here
  11 We are witnesses
  17 A son is born

questions: |
  100 | 13 | Whom did Boaz marry? | Ruth | Orpah | Leah | Miriam
  200 | 8 | What did the near kinsman take off to seal his agreement with Boaz? | His sandal | His ring | His cloak | His belt
  300 | 16-17 | What was the name of the baby whom Naomi cared for in her old age? | Obed | Perez | Mahlon | Samuel
  400 | 2 | How many elders did Boaz ask to sit down at the gate? | Ten | Three | Seven | Twelve
  500 | 21 | Who was the father of Boaz? | Salmon | Nahshon | Hezron | Elimelech

quotations: |
  1 Come over here ... sit down

puzzleWords: |
  17 Obed | The baby whom Naomi nursed
  17 David | Ruth’s great-grandson, who became king
  11 Bethlehem | The town of Naomi and Boaz
