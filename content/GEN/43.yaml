title: Dinner at Joseph’s house
story: Joseph and his brothers
intro: The grain is gone, and Simeon is still a prisoner in Egypt. The brothers cannot go back without Benjamin, and Jacob does not want to let him go.
talk: Judah promised to keep his youngest brother safe. Who is smaller than you, and how can you look after them?

speeches: |
  2 Go again | jacob | wearily
  3 The man | judah | firmly
  6 Why did | jacob | complaining
  7 The man | sons-of-jacob | protesting
  8 Send the | judah | promising
  11 If it must | jacob | with a sigh
  16 Bring the | joseph | giving orders
  18 Because of | sons-of-jacob | whispering, afraid
  20 Oh, my lord | sons-of-jacob | nervously
  23 Peace be | steward-of-joseph | kindly
  27 Is your | joseph | longing to know
  28 Your servant | sons-of-jacob | bowing
  29 Is this | joseph | softly
  29 God be | joseph | close to tears
  31 Serve the | joseph | steadying his voice

scenes:
  - from: 1
    title: A little honey, nuts and almonds
    event: true
    alt: Old Jacob hugs Benjamin goodbye while Judah waits with a donkey and presents of honey, almonds and spices.
    picture: |
      camp dawn
      donkey 82 middle loaded
      judah 64 middle left speaking
      jacob 20 old embracing sad
      benjamin 36 left embracing focus
      honey 56 size:1.2 y:97
      almonds 72 y:98
      spices 88 y:97
  - from: 15
    title: Peace be to you
    event: true
    alt: At the door of Joseph’s house, the smiling steward brings Simeon out to his surprised brothers.
    picture: |
      egypt noon
      doorway 78 middle open size:1.1
      josephs-brothers 20 three amazed size:0.9
      simeon 58 left welcoming joyful focus
      steward 86 left speaking happy
  - from: 26
    title: Five times as much
    event: true
    alt: At Joseph’s feast, Benjamin stares at a tower of food five times as tall as his brothers’ helpings.
    picture: |
      palace noon
      josephs-brothers 20 middle three amazed
      joseph 88 left vizier speaking happy
      benjamin 68 left shielding amazed
      table 38 size:1.25 y:99
      bread on:table 26
      five-portions on:table 45 focus

echoes: |
  11 a little honey
  23 Peace be to you
  31 Serve the meal

questions: |
  100 | 30 | What did Joseph do in his room after he saw Benjamin again? | He wept | He slept | He danced | He ate
  200 | 11 | Which sweet food did Jacob send as a present to the ruler in Egypt? | Honey | Dates | Raisins | Fig cakes
  300 | 34 | How much more food did Benjamin get than his brothers at Joseph’s dinner? | Five times as much | Twice as much | Seven times as much | Ten times as much
  400 | 8-9 | Which brother said that he would bear the blame forever if Benjamin did not come home? | Judah | Reuben | Levi | Naphtali
  500 | 33 | What made the brothers marvel when they sat down to eat at Joseph’s house? | They sat from firstborn to youngest | They ate from dishes of solid gold | They were joined by Pharaoh himself | They heard the ruler speak in Hebrew

quotations: |
  29 God be gracious to you, my son
  23 Your God ... treasure in your sacks

puzzleWords: |
  3 Judah | He promised to bring Benjamin home safely
