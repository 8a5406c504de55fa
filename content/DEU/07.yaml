title: Because the LORD loves you
story: Hear, Israel!
intro: Strong nations and their idols wait across the river, and Israel feels very small. Moses tells them why God chose such a little people.
talk: God did not choose Israel for being big or strong; he simply loved them. Who loves you just because you are you?
speeches: |
  1-5 When the LORD ... | moses | sternly
  6-16 For you are ... | moses | earnestly
  17-26 If you shall say ... | moses | giving courage
scenes:
  - from: 1
    title: Down come the idols
    alt: Men with an ax and a hammer topple a carved pole and a stone idol.
    picture: |
      hills noon
      asherah-pole 48 rotate:18 size:1.15 focus
      man 22 striking stern holding:axe
      man 88 left striking stern holding:hammer
      fallen-idol 64 y:98
  - from: 6
    title: The fewest of all peoples
    alt: One small family with a lamb stands in a warm beam of light between huge, shadowy cities.
    picture: |
      valley dusk wide
      city 12 back
      city 88 back
      light-beam 50 size:1.4
      glowing-heart 50 y:34 size:1.4
      man 38 happy size:1.15
      woman 62 left cradling happy holding:baby size:1.15
      girl 50 praising size:1.15 focus
      lamb 76 left
  - from: 17
    title: Little by little
    alt: Big striped hornets send the soldiers of Canaan running to hide behind a rock.
    picture: |
      wilderness afternoon
      bee 20 y:40 size:1.8 color:orange focus
      bee 44 y:24 size:1.3 color:orange
      bee 32 y:62 size:1.3 color:orange
      canaanite-soldier 58 running afraid
      canaanite-soldier 86 left kneeling afraid
      rock 84 y:99 size:1.2
echoes: |
  8 the LORD loves you
  9 the faithful God
  22 little by little
questions: |
  100 | 7-8 | Why did Moses say that the LORD chose Israel? | He loves them | He needs soldiers | He wants their gold | He likes their tents
  200 | 20 | Which stinging insect did Moses say that God would send among Israel’s enemies? | The hornet | The ant | The mosquito | The horsefly
  300 | 22 | How did Moses say that God would cast out the nations before Israel? | Little by little | All in one night | In seven days | With a great flood
  400 | 1 | How many nations “greater and mightier than you” did Moses name in the promised land? | Seven | Five | Ten | Twelve
  500 | 9 | For how many generations did Moses say that the faithful God keeps his covenant? | A thousand | Four | Seventy | A hundred
puzzleWords: |
  8 Pharaoh | God redeemed Israel from this king’s hand
