// Initials and surnames are combined at random; the players are fictional.
export const INITIALS = [...'ABCDEFGHIJKLMNOPRSTVWZ'];

export const SURNAMES =
  `Rivera Okafor Kovač Brandt Muñoz Castillo Lindqvist Tanaka Dubois Tremblay Hale
  Nolan Moreau Abara Whitlock Petrakis Sandoval Eriksen Mbeki Calloway Novák Ferreira Ishikawa
  Delacroix Oyelaran Strand Vasquez Thorne Kealoha Marchetti Rasmussen Bellamy Quintero Halloran
  Zieliński Ashford Montoya Virtanen Prescott O'Dell`.split(/\s+/);

/** [brand, cardType] pairs. */
export const SETS_BY_SPORT = {
  Baseball: [
    ['Topps', 'Chrome Rookie'],
    ['Bowman', '1st Auto'],
    ['Topps', 'Heritage'],
  ],
  Basketball: [
    ['Panini', 'Prizm Silver'],
    ['Panini', 'Select Courtside'],
    ['Hoops', 'Rookie'],
  ],
  Football: [
    ['Donruss', 'Optic Holo'],
    ['Panini', 'Contenders Auto'],
    ['Score', 'Rookie'],
  ],
  Hockey: [
    ['Upper Deck', 'Young Guns'],
    ['O-Pee-Chee', 'Platinum'],
  ],
  Soccer: [
    ['Topps', 'Finest'],
    ['Panini', 'Mosaic'],
  ],
};

export const GRADES = ['PSA 10', 'PSA 9', 'SGC 9', 'BGS 9.5'];
