title: Brother against brother
story: No king in Israel
intro: A terrible wrong has been done in Gibeah, a town of Benjamin. The news has reached every tribe, and they gather to decide what to do.
talk: Benjamin stood up for people who had done wrong, just because they were family. How can you love someone and still say, “That was wrong”?

speeches: |
  3 Tell us | israelites | gravely
  4 I came | levite-of-ephraim | bitterly
  8 None of | israelites | determined
  12 What wickedness | israelites | demanding
  18 Who shall | israelites | praying
  18 Judah first | god
  23 Shall I | israelites | weeping
  23 Go up | god | solemnly
  28 Shall I | israelites | humbly
  28 Go up | god | solemnly
  32 They are | children-of-benjamin | too sure
  32 Let’s flee | israelites | in low voices
  39 Surely they | children-of-benjamin | boasting

scenes:
  - from: 1
    title: The tribes gather at Mizpah
    alt: Under many banners, a great crowd listens to the sorrowful Levite.
    picture: |
      hills cloudy wide
      banner 42 middle lion size:1.3 y:72
      banner 58 middle ship size:1.3 y:72
      banner 74 middle ox size:1.3 y:72
      banner 90 middle deer size:1.3 y:72
      crowd 66 soldiers many left stern
      rock 16 size:1.5
      levite-of-ephraim on:rock speaking sad size:0.85 focus
  - from: 12
    title: Benjamin will not listen
    alt: Beside the wolf banner, a man of Benjamin whirls his sling and another turns the messenger away.
    picture: |
      city-walls noon
      banner 87 wolf size:0.95
      soldier 64 left raising stern holding:sling size:0.9 focus
      soldier 36 left refusing size:0.9
      servant 10 offering worried size:0.9
  - from: 18
    title: Tears before the ark
    alt: At evening a soldier kneels and weeps while Phinehas prays beside the ark.
    picture: |
      hills dusk
      glow 52 middle
      ark-of-covenant 52 middle size:1.3 focus
      phinehas 84 left praying
      soldier 16 mourning
  - from: 29
    title: A pillar of smoke
    alt: Soldiers of Benjamin look back from the highway at a tall pillar of smoke over Gibeah.
    picture: |
      road afternoon
      city 62 far
      pillar-of-cloud 62 far color:gray size:1.3 y:55
      soldier 16 pointing-up afraid focus
      soldier 86 left shielding
  - from: 41
    title: The rock of Rimmon
    alt: Two tired men keep watch with their wolf banner on top of a great rock in the wilderness.
    picture: |
      wilderness sunset
      flat-topped-cliff 50 size:0.95 focus
      banner 62 wolf y:40 size:0.5
      soldier 38 left sitting tired y:40 size:0.6
      soldier 53 sitting sad y:40 size:0.6

notes: |
  4-6 | sexual | The Levite tells the tribes how the men of Gibeah caused his wife’s death.
  48 | violent | The army goes on to destroy the towns of Benjamin and all that is in them.

echoes: |
  11 knit together
  18 went up to Bethel
  47 the rock of Rimmon

questions: |
  100 | 16 | What could Benjamin’s chosen men sling at a hair and not miss? | A stone | A spear | A stick | A fig
  200 | 38 | What signal did Israel’s hidden soldiers send up from Gibeah? | A cloud of smoke | A scarlet flag | A flock of doves | A flaming arrow
  300 | 16 | What did Benjamin’s seven hundred chosen slingers have in common? | They were left-handed | They were red-haired | They were brothers | They were shepherds
  400 | 28 | Who stood before the ark when Israel asked about fighting Benjamin? | Phinehas | Ithamar | Samuel | Joshua
  500 | 47 | How long did six hundred men of Benjamin stay at the rock of Rimmon? | Four months | Forty days | Seven weeks | Two years

puzzleWords: |
  1 Mizpah | Where the tribes gathered as one
  47 Rimmon | The rock where six hundred men hid
