title: Twelve spies and giant grapes
story: Grumblers and spies
intro: Israel has reached the edge of the promised land. What is it like over those hills? Someone must go and see.
talk: Caleb saw the same giants as the other spies, but he said, “We are well able.” What do you think made him brave?

speeches: |
  2 Send men | god
  17 Go up this | moses | encouraging
  27 We came to | scouts-of-canaan | amazed, then worried
  30 Let’s go up | caleb | boldly
  31 We aren’t able | scouts-of-canaan | afraid
  32 The land, through | scouts-of-canaan | trembling

scenes:
  - from: 1
    title: Go and see the land
    event: true
    alt: Moses points twelve men from the desert toward far green hills.
    picture: |
      desert morning wide
      three-hills
      crowd 66 men twelve walking size:1.05 y:97 focus
      moses 14 pointing holding:staff size:1.35 y:96
  - from: 21
    title: The grapes of Eshcol
    event: true
    alt: Two spies carry one enormous cluster of purple grapes on a pole between them through a vineyard.
    picture: |
      vineyard morning
      eshcol-valley
      eshcol-grapes 50 y:86 focus
      pomegranate 34 y:97 size:0.8
      figs 66 y:97
  - from: 26
    title: We felt like grasshoppers
    event: true
    alt: Tiny frightened spies point at towering giants by a walled city, while Caleb stands brave and a grasshopper sits nearby.
    picture: |
      city-walls afternoon wide
      giant 64 left stern size:1.5
      giant 88 left stern size:1.35
      caleb 9 refusing happy
      man 25 shielding size:0.8 focus
      man 39 pointing-up afraid size:0.8
      locust 48 y:94 size:1.4

echoes: |
  20 Be courageous
  23 one cluster of grapes
  30 Let’s go up at once

questions: |
  100 | 23 | Which fruit did two spies carry between them on a staff? | Grapes | Bananas | Apples | Melons
  200 | 33 | Next to the giants of Canaan, what did the spies feel like? | Grasshoppers | Mice | Ants | Sparrows
  300 | 30 | Which spy quieted the people and said, “Let’s go up at once”? | Caleb | Palti | Shammua | Gaddi
  400 | 23 | In which valley did the spies cut the great cluster of fruit? | Eshcol | Zered | Achor | Sorek
  500 | 16 | What was Joshua called before Moses gave him a new name? | Hoshea | Igal | Ammiel | Sethur

quotations: |
  30 Let’s go up at once ... overcome it
  33 We were in our own sight as grasshoppers

puzzleWords: |
  30 Caleb | The spy who said, “We are well able”
  2 Canaan | The land the twelve spies explored
