title: A second try at Ai
story: Jericho and Ai
intro: Israel ran away from Ai once, and the wrong that caused it has been brought to light. Now God tells Joshua to try again.
talk: Joshua read God’s words to everyone, even the little ones. Why do you think he wanted the children there?

speeches: |
  1 Don’t be | god | reassuring
  4 Behold, you | joshua | sharing a secret plan
  18 Stretch out | god | commanding

scenes:
  - from: 1
    title: Hiding behind the city
    event: true
    alt: By moonlight, soldiers crouch behind rocks and bushes outside Ai.
    picture: |
      hills night
      city 66 back size:0.8
      soldier 18 kneeling sly holding:spear focus
      soldier 52 kneeling sly
      bush 33 y:99
      rock 72 y:98 size:1.3
      moon 18
  - from: 10
    title: The gate left open
    event: true
    alt: The king of Ai races after Joshua and leaves his city gate wide open.
    picture: |
      valley morning
      gate 20 back open size:1.2
      king-of-ai 42 running angry holding:sword focus
      soldier 16 middle running
      joshua 82 armored running sly
  - from: 18
    title: The signal of the javelin
    event: true
    alt: Joshua holds his javelin high, and smoke rises from Ai in the distance.
    picture: |
      hills afternoon
      city 72 far burning size:1.15
      smoke 72 far size:4 y:52
      joshua 26 armored raising stern holding:spear size:1.15 focus
      crowd 72 back soldiers few running
  - from: 30
    title: The law between two mountains
    event: true
    alt: Between two mountains Joshua reads the law to mothers and children, beside an altar and a stone covered in writing.
    picture: |
      valley noon
      mountain 14 far
      mountain 86 far
      altar 66 back unlit size:1.3
      standing-stone 13 inscribed
      joshua 37 speaking holding:scroll focus
      girl 64 left sitting happy y:97
      woman 88 left cradling

notes: |
  22 | violent | The army of Ai is surrounded and defeated.
  24-26 | violent | The people of Ai lose their lives that day.
  29 | violent | The king of Ai is put to death, and a heap of stones marks the place.

echoes: |
  1 Don’t be afraid
  10 early in the morning
  35 the little ones

questions: |
  100 | 34 | What did Joshua read to all the people at Mount Ebal? | The words of the law | A letter from a king | A list of soldiers | A song of the sea
  200 | 15 | How did Joshua draw the men of Ai out of their city? | He fled as if beaten | He invited them to a feast | He blew seven trumpets | He left gold on the road
  300 | 18 | What did Joshua stretch out toward Ai as a signal? | A javelin | A banner | A torch | A trumpet
  400 | 31 | What was Joshua’s altar on Mount Ebal made of? | Uncut stones | Baked bricks | Acacia wood | Polished bronze
  500 | 9 | Joshua’s ambush hid between Ai and which other town? | Bethel | Jericho | Gibeon | Shiloh

quotations: |
  4 you shall lie in ambush ... behind the city

puzzleWords: |
  30 Ebal | The mountain where Joshua built an altar
  9 Bethel | The town next door to Ai
