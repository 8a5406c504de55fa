title: Samson and Delilah
story: Samson
intro: No rope can hold Samson, and no army can beat him. The Philistines would pay anything to learn why.
talk: Samson made many mistakes, but God still heard him when he prayed, “Remember me.” What can you say to God after you have done wrong?

speeches: |
  2 Samson is | informer-at-gaza | excited
  2 Wait until | men-of-gaza | whispering
  5 Entice him | lords-of-the-philistines | scheming
  6 Please tell | delilah | sweetly
  7 If they | samson | teasing
  9 The Philistines | delilah | crying out
  10 Behold, you | delilah | pouting
  11 If they | samson | playfully
  12 The Philistines | delilah | shouting
  13 Until now | delilah | annoyed
  13 If you | samson | making it up
  14 The Philistines | delilah | loudly
  15 How can | delilah | acting hurt
  17 No razor | samson | worn down
  18 Come up | delilah | secretly
  20 The Philistines | delilah | sharply
  20 I will | samson | sleepily
  23 Our god | lords-of-the-philistines | gloating
  24 Our god | philistines | cheering
  25 Call for | philistines | jeering
  26 Allow me | samson | quietly
  28 Lord GOD | samson | praying hard
  30 Let me | samson | with all his might

scenes:
  - from: 1
    title: The gates of Gaza
    event: true
    alt: Under the midnight moon Samson carries the city’s huge doors up a hill.
    picture: |
      hills night
      city 14 far size:0.7
      moon 88 full y:14
      gate-doors 50 middle flying y:29 rotate:-8 size:1.3
      samson 52 praising happy size:1.1 focus
  - from: 4
    title: Cords, ropes and a loom
    event: true
    alt: Samson laughs among snapped ropes while Delilah frowns beside her loom.
    picture: |
      house-interior
      loom 60 middle size:1.2
      samson 26 pushing joyful focus
      snapped-ropes 26 y:66 size:0.9
      delilah 85 left refusing angry
  - from: 15
    title: The secret of his hair
    event: true
    alt: Samson sleeps with his seven long locks cut off, and Delilah has her bag of silver.
    picture: |
      house-interior afternoon
      samson 38 shorn sleeping y:80 size:1.1 focus
      delilah 84 left sly holding:money-bag
      seven-cut-locks 36 y:94 size:1.3
      shears 72 y:98
  - from: 21
    title: His hair begins to grow
    event: true
    alt: In prison Samson pushes a heavy millstone, and his hair is growing back.
    picture: |
      prison
      prison-mill 72 size:1.05
      samson 26 captive wrestling asleep focus
      sack 92 open y:99
  - from: 23
    title: Between the pillars
    event: true
    alt: Samson prays and pushes, and the two great pillars of the Philistines’ temple crack apart.
    picture: |
      hall
      falling-temple
      samson 50 captive pushing peaceful size:1.15 focus

notes: |
  1 | sexual | Samson goes to the Philistine city of Gaza and stays where he should not.
  21 | violent | The Philistines capture Samson, blind him, and make him grind grain in prison.
  30 | violent | Samson pushes with all his might, the house falls, and he dies with the Philistines.

echoes: |
  3 bar and all
  7 seven green cords
  22 began to grow again
  28 remember me, please

questions: |
  100 | 19 | What was shaved off to take away Samson’s strength? | The locks of his head | The fringe of his cloak | The wool of his sheep | The bark of his staff
  200 | 6 | Who kept asking Samson where his great strength came from? | Delilah | Deborah | Jael | Rahab
  300 | 3 | What did Samson carry to the top of a mountain at midnight? | The doors of a city gate | The stones of an altar | The wheels of a chariot | The mast of a ship
  400 | 23 | Which god were the Philistines honoring when they called Samson out of prison? | Dagon | Baal | Chemosh | Molech
  500 | 5 | How much silver did each Philistine lord promise for Samson’s secret? | Eleven hundred pieces | Three hundred pieces | Seven hundred pieces | Fifteen hundred pieces

quotations: |
  6 Please tell me where your great strength lies
  28 remember me, please ... only this once

puzzleWords: |
  4 Delilah | She found out Samson’s secret
  23 Dagon | The idol of the Philistines
