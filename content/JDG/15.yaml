title: Foxes, ropes and a jawbone
story: Samson
intro: Samson stormed home from his own wedding. Now he has cooled down and is going back with a present, but he does not know what happened while he was away.
talk: Samson and the Philistines kept paying each other back, and it got worse every time. How can someone stop a quarrel like that?

speeches: |
  1 I will | samson | cheerfully
  2 I most | father-in-law-of-samson | awkwardly
  3 This time | samson | fuming
  6 Who has | philistines | outraged
  6 Samson, the | philistines | accusing
  7 If you | samson | fiercely
  10 Why have | tribe-of-judah | worried
  10 We have | philistines | harshly
  11 Don’t you | tribe-of-judah | scolding
  11 As they | samson | stubbornly
  12 We have | tribe-of-judah
  12 Swear to | samson | seriously
  13 No, but | tribe-of-judah | promising
  16 With the | samson | boasting
  18 You have | samson | weak and thirsty

scenes:
  - from: 1
    title: Foxes in the grain
    event: true
    alt: Foxes race away from Samson through the wheat as the Philistines’ field catches fire.
    picture: |
      field afternoon
      fire 48 back size:2.2 y:62
      fire 70 back size:2.8 y:62
      fire 90 back size:2 y:62
      samson 14 pointing angry
      fox 46 walking size:1.4 focus
      fox 81 walking size:1.4 y:97
      sheaf 34 back size:1.5
  - from: 9
    title: The ropes snap
    event: true
    alt: Samson bursts his ropes and lifts a donkey’s jawbone, and the Philistines run.
    picture: |
      hills noon
      samson 28 praising stern size:1.15 focus
      snapped-ropes 28 y:68 size:0.95
      jawbone 50 flying y:35 size:1.4 rotate:-25
      philistine 84 running afraid
      philistine 62 back running afraid
  - from: 18
    title: Water for Samson
    event: true
    alt: Thirsty Samson kneels as water gushes from a split rock.
    picture: |
      desert noon drought
      gushing-rock 68 left size:0.9
      samson 22 kneeling joyful size:1.15 focus
      jawbone 12 y:99

notes: |
  6 | violent | The Philistines learn that Samson did it, and they kill his wife and her father.

echoes: |
  4 three hundred foxes
  13 two new ropes
  19 water came out

questions: |
  100 | 4 | Which animals did Samson catch and send into the Philistines’ grain? | Foxes | Rabbits | Goats | Mice
  200 | 19 | What came out when God split the hollow place for Samson? | Water | Honey | Fire | Gold
  300 | 15 | What did Samson pick up to fight a thousand Philistines? | A donkey’s jawbone | A shepherd’s staff | A ram’s horn | A farmer’s sickle
  400 | 13 | What did the men of Judah bind Samson with? | Two new ropes | Seven green cords | Two bronze chains | Three leather straps
  500 | 8 | In which rock was the cave where Samson went to live? | Etam’s | Oreb’s | Rimmon’s | Horeb’s

quotations: |
  11 As they did to me ... done to them

puzzleWords: |
  14 Lehi | Where Samson’s ropes fell off
  10 Judah | Men of this tribe tied Samson up
